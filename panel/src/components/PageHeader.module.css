@media (width < 36em) {
  .actions,
  .actions > :global(.mantine-Button-root) {
    flex-grow: 1;
  }
}
