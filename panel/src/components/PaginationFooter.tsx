import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button, Divider, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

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
