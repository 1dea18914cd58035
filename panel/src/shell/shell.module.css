.layout {
  min-height: 100dvh;

  @media (min-width: 62em) {
    display: grid;
    grid-template-columns: 15.5rem minmax(0, 1fr);
    background: var(--damla-card);
  }
}

.aside {
  position: sticky;
  top: 0;
  height: 100dvh;
  overflow-y: auto;
  /* Keeps a focused link clear of the sticky account menu. */
  scroll-padding-bottom: 4rem;
}

.topBar {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  padding: 0.5rem;
  background: var(--damla-card);
  border-bottom: 1px solid var(--damla-border);
}

.main {
  /* On a wide window the padding grows, so that the content stays at most 80rem wide. */
  padding: 1.75rem max(clamp(1rem, 2.5vw, 2rem), 50% - 40rem) 3rem;
  background: var(--damla-page);
  outline: none;

  @media (min-width: 62em) {
    border-inline-start: 1px solid var(--damla-border);
  }
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.5rem;
  padding: 0.25rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--damla-textSecondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;

  &:hover {
    background: var(--damla-muted);
  }

  &[aria-current='page'] {
    background: var(--mantine-color-brand-light);
    color: var(--mantine-color-brand-text);
  }

  @media (pointer: coarse) {
    min-height: 2.75rem;
  }
}

.switcher {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  width: 100%;
  min-height: 3.375rem;
  padding: 0.5rem 0.625rem;
  border: 1px solid var(--damla-border);
  border-radius: var(--mantine-radius-lg);

  &:hover {
    background: var(--damla-muted);
  }
}

.switcherMenu {
  max-height: 70dvh;
  overflow-y: auto;
}

.account {
  position: sticky;
  bottom: 0;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  padding-block: 0.5rem;
  border-top: 1px solid var(--damla-border);
  background: var(--damla-card);
}

.drawer {
  position: relative;
}

.drawerClose {
  position: absolute;
  inset-block-start: 0.875rem;
  inset-inline-end: 0.5rem;
}

.skipLink {
  position: fixed;
  inset-block-start: 0.5rem;
  inset-inline-start: 0.5rem;
  z-index: var(--mantine-z-index-max);

  &:not(:focus) {
    clip-path: inset(50%);
  }
}

.pageProgress {
  position: fixed;
  inset: 0 0 auto;
  z-index: var(--mantine-z-index-max);
}

@media print {
  .layout {
    display: block;
  }

  .aside,
  .topBar {
    display: none;
  }
}
