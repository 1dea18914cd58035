.dropTarget {
  padding: var(--mantine-spacing-sm);
  border: 1px dashed var(--damla-fieldBorder);
  border-radius: var(--mantine-radius-lg);

  &:hover:enabled {
    border-color: var(--mantine-color-brand-outline);
    background: var(--damla-page);
  }
}
