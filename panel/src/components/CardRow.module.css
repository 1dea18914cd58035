.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-lg);

  & > * {
    flex: 1 1 17rem;
  }
}
