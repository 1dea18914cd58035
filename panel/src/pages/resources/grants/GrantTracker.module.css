/* Columns side by side where all five fit, and otherwise one lane per status. */
.board {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);

  @media (min-width: 78em) {
    grid-auto-flow: column;
  }
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 14rem), 1fr));
  gap: var(--mantine-spacing-xs);

  &:not(:empty) {
    margin-top: var(--mantine-spacing-xs);
  }
}
