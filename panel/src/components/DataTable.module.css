.scrollArea {
  position: relative;
  overflow-x: auto;

  & tr > :first-child {
    padding-inline-start: var(--mantine-spacing-md);
  }

  & tr > :last-child {
    padding-inline-end: var(--mantine-spacing-md);
  }
}

.head {
  background: var(--damla-page);

  & th {
    height: 2.5rem;
    color: var(--damla-textCaption);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
  }
}

.row {
  height: 3.3125rem;
}

.compactCell {
  width: 1px;
  white-space: nowrap;
}
