import type { ProposalContent } from '../../../../api/generated';

type Value = string | number | null | Row[];
type Fields = { [name: string]: Value };
type Row = Fields & { id: string };

/** Two edits of one text. `path` is `[field]`, or `[list, rowId, field]`. */
export interface Conflict {
  path: string[];
  ownText: string;
  otherText: string;
}

export type Resolution = 'both' | 'own' | 'other';

// These hold no typed text, so the later choice wins without a question.
const CHOICE_FIELD_NAMES = [
  'grantId',
  'startDate',
  'currency',
  'level',
  'startMonth',
  'monthCount',
];
const NUMBER_FIELD_NAMES = ['quantity', 'unitCost', 'amount'];

function findRow(rows: Row[], id: string): Row | undefined {
  return rows.find(row => row.id === id);
}

function isRowUnchanged(row: Row, baseRow: Row | undefined): boolean {
  return Object.keys(row).every(name => row[name] === baseRow?.[name]);
}

/** Three-way merge of two edits of `base`. A conflicting field keeps its value from `own`. */
export function mergeContent(
  base: ProposalContent,
  own: ProposalContent,
  other: ProposalContent,
): { content: ProposalContent; conflicts: Conflict[] } {
  const conflicts: Conflict[] = [];

  function mergeFields(
    baseFields: Fields | undefined,
    ownFields: Fields,
    otherFields: Fields,
    parentPath: string[],
  ): Fields {
    const merged = { ...ownFields };
    for (const [name, ownValue] of Object.entries(ownFields)) {
      const [baseValue, otherValue] = [baseFields?.[name], otherFields[name]];
      const path = [...parentPath, name];
      if (Array.isArray(ownValue)) {
        merged[name] = mergeRows(
          baseValue as Row[],
          ownValue,
          otherValue as Row[],
          path,
        );
      } else if (ownValue === baseValue) {
        merged[name] = otherValue;
      } else if (
        otherValue !== baseValue &&
        otherValue !== ownValue &&
        !CHOICE_FIELD_NAMES.includes(name)
      ) {
        conflicts.push({
          path,
          ownText: String(ownValue),
          otherText: String(otherValue),
        });
      }
    }
    return merged;
  }

  function mergeRows(
    baseRows: Row[],
    ownRows: Row[],
    otherRows: Row[],
    path: string[],
  ): Row[] {
    const ownOnlyRows = ownRows.filter(({ id }) => !findRow(otherRows, id));
    return [...otherRows, ...ownOnlyRows].flatMap(row => {
      const [baseRow, ownRow, otherRow] = [baseRows, ownRows, otherRows].map(
        rows => findRow(rows, row.id),
      );
      if (ownRow && otherRow) {
        return [
          mergeFields(baseRow, ownRow, otherRow, [...path, row.id]) as Row,
        ];
      }
      // A row that one side deleted survives if the other side edited it.
      return isRowUnchanged(row, baseRow) ? [] : [row];
    });
  }

  const content = mergeFields(base, own, other, []) as ProposalContent;
  return { content, conflicts };
}

/** The first is the default. Two numbers cannot be joined. */
export function listResolutions({ path }: Conflict): Resolution[] {
  const isNumber = NUMBER_FIELD_NAMES.includes(path[path.length - 1]);
  return isNumber ? ['own', 'other'] : ['both', 'own', 'other'];
}

export function applyResolution(
  content: ProposalContent,
  { path, ownText, otherText }: Conflict,
  resolution: Resolution,
): ProposalContent {
  const [name, rowId, rowFieldName] = path;
  const separator = name === 'title' ? ' / ' : '\n\n';
  const text = {
    own: ownText,
    other: otherText,
    both: [otherText, ownText].filter(Boolean).join(separator),
  }[resolution];
  if (!rowId) {
    return { ...content, [name]: text };
  }
  const rows = (content as Fields)[name] as Row[];
  return {
    ...content,
    [name]: rows.map(row =>
      row.id === rowId ? { ...row, [rowFieldName]: text } : row,
    ),
  };
}
