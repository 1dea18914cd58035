.card {
  text-align: start;

  &[data-checked] {
    border-color: var(--mantine-color-brand-outline);
    box-shadow: inset 0 0 0 1px var(--mantine-color-brand-outline);
  }
}
