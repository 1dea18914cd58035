import {
  type PaginatedQuery,
  usePaginatedQuery,
} from '@damla/common/api/usePaginatedQuery';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { listBloodRequestsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { useRefetchOnBloodAlert } from '../../../components/notifications/useRefetchOnBloodAlert';
import { buildFeedRows, type FeedRow } from '../feedRows';
import { useOwnOpenRequests } from './useOwnOpenRequests';

// Push covers the calls that alert the user or involve them; polling covers the rest.
const REFETCH_INTERVAL_MS = 60_000;

export function useBloodFeed(): PaginatedQuery<FeedRow> {
  const { bloodType } = useCurrentUser();
  const isFocused = useIsFocused();
  const ownRequests = useOwnOpenRequests();
  const feedQuery = usePaginatedQuery({
    ...listBloodRequestsInfiniteOptions(),
    refetchInterval: isFocused && REFETCH_INTERVAL_MS,
  });
  useRefetchOnBloodAlert(feedQuery);
  const items = useMemo(
    () => buildFeedRows(ownRequests, feedQuery.items, bloodType),
    [ownRequests, feedQuery.items, bloodType],
  );

  return { ...feedQuery, items };
}
