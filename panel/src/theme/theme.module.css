.button {
  --button-height-sm: 2.75rem;
  --button-height-xs: 2.25rem;
  display: inline-grid;
  place-content: center;
  height: auto;
  min-height: var(--button-height);
  padding-block: 0.25rem;
  font-weight: 600;
}

/* A long translation wraps instead of being clipped, except in a table's compact cell. */
.buttonLabel {
  line-height: 1.25;
  white-space: inherit;
}

.input {
  --input-height-sm: 2.75rem;

  & :where(textarea) {
    padding-block: 0.625rem;
  }

  /* A coordinator still has to read the values that only an owner can change. */
  & :is(input, textarea):disabled {
    border-color: transparent;
    background: var(--damla-muted);
    color: var(--damla-textSecondary);
    opacity: 1;
  }

  &[data-variant='default'] {
    --input-bg: var(--damla-card);
    --input-bd-focus: var(--mantine-color-brand-outline);
  }

  &[data-variant='default']:not([data-error]) {
    --input-bd: var(--damla-fieldBorder);
  }
}

.choice:not(:checked, [data-checked], [data-indeterminate], :disabled) {
  border-color: var(--damla-fieldBorder);
}

.calendarHeader {
  max-width: none;
}

.calendarDay {
  width: 2.75rem;
  height: 2.75rem;

  &[data-today] {
    border-color: var(--mantine-color-brand-outline);
  }
}

.calendarWeekday {
  font-size: var(--mantine-font-size-xs);
}

.inputLabel {
  margin-bottom: 0.375rem;
  font-weight: 500;
}

.inputNote {
  margin-top: 0.375rem;
  line-height: 1.4;
}

.menuItem {
  min-height: 2.5rem;
  border-radius: 0.5rem;
}

.overlay {
  background: var(--damla-scrim);
}

.modalTitle {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.4;
}

@media (pointer: coarse) {
  .button,
  .menuItem {
    min-height: 2.75rem;
  }
}

/* Safari on a phone zooms into a focused field with smaller text. */
@media (pointer: coarse) and (width < 36em) {
  .input :is(input, textarea, select) {
    font-size: 1rem;
  }
}
