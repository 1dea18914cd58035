import { Skeleton, Table, VisuallyHidden } from '@mantine/core';
import type { Key, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './DataTable.module.css';

const SKELETON_ROW_COUNT = 6;

export interface Column<Item> {
  /** Omitted for the column of row actions. */
  header?: ReactNode;
  renderCell: (item: Item) => ReactNode;
  align?: 'end';
  /** As narrow as its content, which does not wrap. */
  isCompact?: boolean;
  /** Hidden on a tablet. */
  isSecondary?: boolean;
}

export interface DataTableProps<Item> {
  /** The accessible name. */
  label: string;
  columns: Column<Item>[];
  /** Undefined displays skeleton rows. */
  items: Item[] | undefined;
  getRowKey: (item: Item) => Key;
}

function getCellProps<Item>({
  header,
  align,
  isCompact = !header,
  isSecondary,
}: Column<Item>) {
  return {
    'data-align': align,
    visibleFrom: isSecondary ? 'lg' : undefined,
    className: isCompact ? classes.compactCell : undefined,
    'data-label': typeof header === 'string' ? header : undefined,
  };
}

export function DataTable<Item>({
  label,
  columns,
  items,
  getRowKey,
}: DataTableProps<Item>) {
  const { t } = useTranslation('components');

  function renderRow(
    key: Key,
    renderContent: (column: Column<Item>) => ReactNode,
  ) {
    return (
      <Table.Tr key={key} className={classes.row}>
        {columns.map((column, index) => (
          <Table.Td key={index} {...getCellProps(column)}>
            {renderContent(column)}
          </Table.Td>
        ))}
      </Table.Tr>
    );
  }

  return (
    <div className={classes.scrollArea}>
      <Table
        aria-label={label}
        aria-busy={!items}
        className={classes.stackable}
        horizontalSpacing="sm"
        verticalSpacing="xs"
      >
        <Table.Thead className={classes.head}>
          <Table.Tr>
            {columns.map((column, index) => (
              <Table.Th key={index} {...getCellProps(column)}>
                {column.header ?? (
                  <VisuallyHidden>{t('actions')}</VisuallyHidden>
                )}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items
            ? items.map(item =>
                renderRow(getRowKey(item), column => column.renderCell(item)),
              )
            : Array.from({ length: SKELETON_ROW_COUNT }, (_, index) =>
                renderRow(index, () => <Skeleton h={14} w="70%" />),
              )}
        </Table.Tbody>
      </Table>
    </div>
  );
}
