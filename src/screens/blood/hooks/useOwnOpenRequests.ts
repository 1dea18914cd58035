import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useMemo } from 'react';
import type { BloodRequestSummary } from '../../../api/generated';
import { listOwnBloodRequestsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';

/** The server lists open requests first, so the first page has them all. */
export function useOwnOpenRequests(): BloodRequestSummary[] {
  const { items } = usePaginatedQuery(listOwnBloodRequestsInfiniteOptions());
  return useMemo(
    () => items.filter(request => request.status === 'open'),
    [items],
  );
}
