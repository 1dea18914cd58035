/* Keeps the form's error and buttons in view, however long the form is. */
.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  /* The margin also covers the focus ring of a field that scrolls beneath. */
  margin: -0.75rem -0.25rem;
  padding: 0.75rem 0.25rem;
  background: var(--damla-page);
  container-type: scroll-state;

  &::before {
    @container scroll-state(stuck: bottom) {
      content: '';
      position: absolute;
      inset: 0 0 auto;
      border-top: 1px solid var(--damla-border);
    }
  }

  :global(.mantine-Paper-root) & {
    background: var(--damla-card);
  }
}

/* Keeps a focused field clear of the footer. */
:is(:root, [role='dialog']):has(.footer) {
  scroll-padding-block: 5rem 7rem;
}
