.field {
  flex: 1 1 auto;

  /* An invisible copy of the placeholder sets the width at which the field wraps. */
  &::after {
    content: attr(data-placeholder);
    display: block;
    height: 0;
    padding-inline-start: 3.875rem;
    overflow: hidden;
    visibility: hidden;
  }
}
