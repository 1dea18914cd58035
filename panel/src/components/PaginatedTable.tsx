import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import type { ReactNode } from 'react';
import { DataTable, type DataTableProps } from './DataTable';
import { ErrorState } from './ErrorState';
import { PaginationFooter } from './PaginationFooter';
import { TableCard } from './TableCard';

interface PaginatedTableProps<Item> extends Omit<
  DataTableProps<Item>,
  'items'
> {
  query: PaginatedQuery<Item>;
  toolbar?: ReactNode;
  emptyState: ReactNode;
}

/** A card with the rows of `query`, and its loading, empty and error states. */
export function PaginatedTable<Item>({
  query,
  toolbar,
  emptyState,
  ...tableProps
}: PaginatedTableProps<Item>) {
  function renderContent(): ReactNode {
    if (query.items.length > 0 || query.isPending) {
      return (
        <DataTable
          {...tableProps}
          items={query.isPending ? undefined : query.items}
        />
      );
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      emptyState
    );
  }

  return (
    <TableCard toolbar={toolbar}>
      {renderContent()}
      {query.items.length > 0 && (query.hasNextPage || query.isError) && (
        <PaginationFooter query={query} />
      )}
    </TableCard>
  );
}
