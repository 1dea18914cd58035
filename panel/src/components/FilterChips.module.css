/* Takes a toolbar’s free space, so that a search field grows only on a line of its own. */
.chips {
  flex-grow: 999;

  /* On a phone the chips scroll in one line, to the edges of their card or page. */
  @media (width < 36em) {
    flex-basis: calc(100% + 2rem);
    flex-wrap: nowrap;
    margin: -0.25rem -1rem;
    padding: 0.25rem 1rem;
    overflow-x: auto;
    scroll-padding-inline: 1rem;
    white-space: nowrap;
  }
}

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
