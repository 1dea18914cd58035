import { LANGUAGES } from '@damla/common/languages';
import { palette } from '@damla/common/palette';
import { Box } from '@mantine/core';
import type {
  DocumentTable,
  ProposalDocument,
} from '../../../../api/generated';
import classes from './print.module.css';

// Paper is light in both colour schemes.
const { colors, tones } = palette.light;
const PAPER_COLORS = {
  '--paper-background': colors.card,
  '--paper-text': colors.text,
  '--paper-border': colors.border,
  '--paper-accent': tones.brand.text,
  '--paper-tint': tones.brand.tint,
};

function SheetTable({
  table: { columns, rows, hasTotalRow, isTimeline },
}: {
  table: DocumentTable;
}) {
  return (
    <table>
      <thead>
        <tr>
          {columns.map(({ label, widthPct, alignment }) => (
            <Box key={label} component="th" w={`${widthPct}%`} ta={alignment}>
              {label}
            </Box>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((texts, rowIndex) => (
          <tr
            key={rowIndex}
            className={
              hasTotalRow && rowIndex === rows.length - 1
                ? classes.totalRow
                : undefined
            }
          >
            {texts.map((text, index) => (
              <Box
                key={index}
                component="td"
                ta={columns[index].alignment}
                className={
                  isTimeline && index > 0 && text
                    ? classes.shadedCell
                    : undefined
                }
              >
                {text}
              </Box>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function DocumentSheet({ proposal }: { proposal: ProposalDocument }) {
  const { direction, fontFamily } = LANGUAGES[proposal.language];

  return (
    <Box
      component="article"
      lang={proposal.language}
      dir={direction}
      ff={`${fontFamily}, var(--mantine-font-family)`}
      className={classes.sheet}
      style={PAPER_COLORS}
    >
      <div className={classes.subtitle}>{proposal.subtitle}</div>
      <h2>{proposal.title}</h2>
      <table>
        <tbody>
          {proposal.facts.map(({ label, value }) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td>{value}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {proposal.sections.map(({ heading, paragraphs, tables }) => (
        <section key={heading}>
          <h3>{heading}</h3>
          {paragraphs.map((text, index) => (
            <p key={index}>{text}</p>
          ))}
          {tables.map((table, index) => (
            <SheetTable key={index} table={table} />
          ))}
        </section>
      ))}
    </Box>
  );
}
