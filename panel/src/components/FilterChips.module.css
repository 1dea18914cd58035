.chip {
  min-height: 2.375rem;
  padding-inline: 0.875rem;
  border: 1px solid var(--damla-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--damla-card);
  color: var(--damla-textSecondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;

  &:hover {
    background: var(--damla-muted);
  }

  &[aria-pressed='true'] {
    border-color: var(--mantine-color-brand-outline);
    background: var(--mantine-color-brand-light);
    color: var(--mantine-color-brand-text);
  }

  @media (pointer: coarse) {
    min-height: 2.75rem;
  }
}
