.header {
  @media (min-width: 78em) and (min-height: 40em) {
    position: sticky;
    top: 0;
    z-index: var(--mantine-z-index-app);
    margin-block: -0.75rem;
    padding-block: 0.75rem;
    background: var(--damla-page);
  }
}

/* Keeps a focused field or heading clear of the sticky header. */
:root:has(.header) {
  scroll-padding-top: 9rem;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);
  align-items: start;

  @media (min-width: 78em) {
    grid-template-columns: 16.5rem minmax(0, 1fr);
    grid-template-rows: auto 1fr;

    & > .sectionColumn {
      grid-row: span 2;
    }
  }
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  width: 100%;
  min-height: 2.75rem;
  padding: 0.375rem 0.625rem;
  border-radius: var(--mantine-radius-md);
  color: var(--damla-textSecondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-align: start;

  &:hover {
    background: var(--damla-muted);
  }

  &[aria-current='step'] {
    background: var(--mantine-color-brand-light);
    color: var(--mantine-color-brand-text);
  }
}

textarea.prose {
  padding: var(--mantine-spacing-md);
  font-size: 0.9375rem;
  line-height: 1.7;
  text-align: start;
}

.row {
  display: flex;
  align-items: flex-start;
  gap: 0.25rem;
  padding: var(--mantine-spacing-sm);
  padding-inline-end: 0.25rem;
  border: 1px solid var(--damla-border);
  border-radius: var(--mantine-radius-md);
  background: var(--damla-page);
}

.timeline {
  display: grid;
  grid-template-columns: minmax(6rem, 30%) minmax(0, 1fr);
  gap: 0.5rem var(--mantine-spacing-sm);
  align-items: center;
}

.track {
  display: flex;
  height: 1.375rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--damla-muted);
}

.bar {
  border-radius: var(--mantine-radius-sm);
  background: var(--artwork-violet);

  &[data-overrun='true'] {
    background: var(--mantine-color-warning-outline);
  }
}

.conflictText {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
