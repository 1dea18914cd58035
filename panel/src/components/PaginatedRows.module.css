.rows {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  margin: 0;
  padding: 0;

  & > li {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
  }
}
