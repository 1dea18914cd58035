.page {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  min-height: 100dvh;
}

.summary {
  margin: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-xl);
  border-radius: var(--mantine-radius-xl);
  background:
    radial-gradient(
      circle at 100% 0,
      var(--damla-headerControl) 11rem,
      transparent 11.05rem
    ),
    radial-gradient(
      circle at 0 100%,
      var(--damla-headerControl) 8rem,
      transparent 8.05rem
    ),
    var(--damla-header);
  color: var(--damla-onFill);
}
