.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);
  align-items: start;

  @media (min-width: 78em) {
    grid-template-columns: minmax(0, 1fr) 19rem;
  }
}
