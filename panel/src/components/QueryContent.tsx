import { isNotFoundError, type QueryState } from '@damla/common/api/queryState';
import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Defaults to the shape of a page: a title, statistics and a card. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

const PAGE_SKELETON = (
  <>
    <Skeleton h={36} w="40%" my="xs" />
    <Skeleton h={80} radius="lg" />
    <Skeleton h={360} radius="lg" />
  </>
);

/** Renders `children` with the data of `query`, or its loading, not-found or error state. */
export function QueryContent<Data>({
  query,
  skeleton = PAGE_SKELETON,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation('components');

  if (isNotFoundError(query.error)) {
    return <NotFoundState />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Stack role="status" aria-busy aria-label={t('loading')} gap="lg">
      {skeleton}
    </Stack>
  );
}
