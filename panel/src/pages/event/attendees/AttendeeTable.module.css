.scrollArea {
  max-height: max(29rem, min(100dvh - 21rem, 42rem));
  /* Keeps a focused row clear of the sticky header. */
  scroll-padding-top: 2.5rem;
  overflow-anchor: none;

  &:focus-visible {
    outline: 2px solid var(--mantine-color-brand-outline);
    outline-offset: -2px;
  }

  & th {
    background: var(--damla-page);
  }
}
