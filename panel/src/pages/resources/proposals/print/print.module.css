.sheet {
  width: min(100%, 210mm);
  margin-inline: auto;
  padding: min(8%, 22mm);
  background: var(--paper-background);
  box-shadow: var(--mantine-shadow-md);
  color: var(--paper-text);
  font-size: 10pt;
  line-height: 1.6;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
  page: proposal;

  /* Keeps the tables as wide, relative to their text, as on paper. */
  @media screen and (width < 36em) {
    zoom: 0.55;
  }

  & h2 {
    margin: 0 0 14pt;
    font-size: 22pt;
    font-weight: 600;
    line-height: 1.3;
  }

  & h3 {
    margin: 20pt 0 7pt;
    color: var(--paper-accent);
    font-size: 13pt;
    font-weight: 600;
    break-after: avoid;
  }

  & p {
    margin: 0 0 7pt;
  }

  & table {
    width: 100%;
    margin-bottom: 12pt;
    border-collapse: collapse;
    font-size: 9pt;
    table-layout: fixed;
    break-inside: avoid;
  }

  & tr {
    border-block: 1px solid var(--paper-border);
    break-inside: avoid;
  }

  & :is(th, td) {
    padding: 4pt 5pt;
    text-align: start;
    vertical-align: top;
    white-space: pre-line;
  }

  & :is(th, .totalRow) {
    background: var(--paper-tint);
    color: var(--paper-accent);
    font-weight: 600;
  }

  & th[scope='row'] {
    width: 28%;
  }
}

.subtitle {
  color: var(--paper-accent);
  font-weight: 600;
}

.shadedCell {
  background: color-mix(
    in srgb,
    var(--paper-accent) 40%,
    var(--paper-background)
  );
}

@page proposal {
  size: A4;
  margin: 20mm;
}

@media print {
  :root:has(.sheet) {
    color-scheme: light;

    & :is(body, :has(.sheet)) {
      display: block;
      min-height: 0;
      padding: 0;
      background: none;
      box-shadow: none;
    }

    /* Any element after the sheet, even an empty portal, would start a blank page. */
    & :is(body, :has(.sheet)) > :not(.sheet, :has(.sheet)) {
      display: none;
    }
  }

  .sheet {
    width: auto;
    padding: 0;
    box-shadow: none;
  }
}
