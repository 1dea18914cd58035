import type { QueryState } from '@damla/common/api/queryState';
import { useIsOnline } from '@damla/common/api/useIsOnline';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { OfflineState } from './OfflineState';

interface QueryFallbackProps {
  query: QueryState;
  skeleton: ReactNode;
  skeletonCount?: number;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton,
  skeletonCount,
}: QueryFallbackProps) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineState />;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState count={skeletonCount}>{skeleton}</LoadingState>;
}
