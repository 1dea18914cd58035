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

/* On a phone each row is a block: the first labelled cell with the menu, then the others in pairs. */
@media (width < 36em) {
  .stackable {
    &,
    & :is(thead, tbody) {
      display: block;
    }

    & tr {
      display: flex;
      flex-wrap: wrap;
      align-items: flex-start;
      gap: 0.5rem 0.75rem;
      height: auto;
      padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
    }

    & :is(thead, tbody) > tr > :is(th, td)[class] {
      width: auto;
      min-width: 0;
      height: auto;
      padding: 0;
      white-space: normal;
      overflow-wrap: anywhere;
    }

    /* Of the header, only the checkbox that selects every row remains. */
    & thead :is(tr, th):not(:has(input)),
    & td:empty {
      display: none;
    }

    & td:nth-child(1 of [data-label]) {
      flex: 1 1 calc(100% - 6.5rem);
      align-self: center;
    }

    & td[data-label] ~ td:not(:has(:global(.mantine-ActionIcon-root))) {
      order: 1;
      flex: 1 1 40%;
      min-width: fit-content;

      &:not([data-label]) {
        align-self: flex-end;
      }
    }

    & :is([data-label] ~ td, td.compactCell)[data-label]::before {
      content: attr(data-label);
      display: block;
      margin-bottom: 0.125rem;
      color: var(--damla-textCaption);
      font-size: var(--mantine-font-size-xs);
    }
  }
}

@media (width >= 36em) {
  .stackable [data-align='end'] {
    text-align: end;
  }

  /* Users’ text can break anywhere, so it has no minimum width of its own. */
  .stackable td:has(:is(a, p) > bdi) {
    min-width: 11rem;
  }
}
