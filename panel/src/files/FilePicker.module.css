.dropTarget {
  padding: var(--mantine-spacing-sm);
  border: 1px dashed var(--damla-fieldBorder);
  border-radius: var(--mantine-radius-lg);

  &[data-illustrated] {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: var(--mantine-spacing-lg);
    min-height: 22rem;
    background: var(--damla-card);
  }

  &:hover:enabled {
    border-color: var(--mantine-color-brand-outline);
    background: var(--damla-page);
  }
}
