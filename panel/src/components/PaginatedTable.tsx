import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button, Divider, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type DataTableProps } from './DataTable';
import { ErrorState } from './ErrorState';

interface PaginatedTableProps<Item> extends Omit<
  DataTableProps<Item>,
  'items'
> {
  query: PaginatedQuery<Item>;
  /** Filter chips and a search field, above the table. */
  toolbar?: ReactNode;
  emptyState: ReactNode;
}

/** Loads the next page, or repeats the request that failed while rows are displayed. */
export function PaginationFooter({
  query,
}: {
  query: PaginatedQuery<unknown>;
}) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();

  return (
    <>
      <Divider />
      <Group justify="center" p="xs">
        {query.isError && (
          <Text role="alert" c="danger">
            {getErrorMessage(query.error)}
          </Text>
        )}
        <Button
          variant="subtle"
          loading={query.isFetchingNextPage}
          onClick={() =>
            query.isRefetchError ? query.refetch() : query.fetchNextPage()
          }
        >
          {t(query.isError ? 'retry' : 'showMore')}
        </Button>
      </Group>
    </>
  );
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
    <Paper withBorder style={cardStyle}>
      {toolbar && (
        <>
          <Group justify="space-between" gap="sm" px="md" py="sm" mih={68}>
            {toolbar}
          </Group>
          <Divider />
        </>
      )}
      {renderContent()}
      {query.items.length > 0 && (query.hasNextPage || query.isError) && (
        <PaginationFooter query={query} />
      )}
    </Paper>
  );
}

const cardStyle = { overflow: 'hidden' };
