.chart {
  container-type: inline-size;
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  margin: 0;
  padding: 0;
}

.column {
  position: relative;
  display: flex;
  justify-content: center;
  padding-bottom: 1.5rem;
  color: var(--damla-textCaption);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

/* A label can be wider than its column. */
.label {
  position: absolute;
  bottom: 0;
}

.track {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  width: 100%;
  padding-top: 1.5rem;
  color: var(--damla-textSecondary);
  font-weight: 500;
}

.bar {
  flex: none;
  width: min(76%, 3rem);
  min-height: 3px;
  border-radius: 6px 6px 2px 2px;
  background: var(--damla-chartMuted);
  print-color-adjust: exact;

  .column:last-child & {
    background: var(--artwork-violet);
  }
}

/* A long series in a narrow card has room for every second label. Arabic months have no short form. */
.chart:has(> :nth-child(7)) > :nth-last-child(even) > .label {
  @container (width < 29rem) {
    opacity: 0;
  }

  &:dir(rtl) {
    @container (width < 38rem) {
      opacity: 0;
    }
  }
}

/* On a phone, a year's values would touch at the regular size. */
.chart:has(> :nth-child(11)) .track {
  @container (width < 22rem) {
    font-size: 0.625rem;
  }
}
