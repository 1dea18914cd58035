.card {
  display: flex;
  flex-wrap: wrap;
  row-gap: var(--mantine-spacing-md);
  margin: 0;
  padding-block: var(--mantine-spacing-md);
  overflow: hidden;
}

.statistic {
  display: flex;
  flex: 1 1 8rem;
  flex-direction: column-reverse;
  align-items: center;
  justify-content: flex-end;
  /* The card clips the separator of each row's first item. */
  margin-inline-start: -1px;
  padding-inline: var(--mantine-spacing-sm);
  border-inline-start: 1px solid var(--damla-border);
  text-align: center;
}
