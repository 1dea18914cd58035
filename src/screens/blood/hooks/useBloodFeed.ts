import {
  type PaginatedQuery,
  usePaginatedQuery,
} from '@damla/common/api/usePaginatedQuery';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { listBloodRequestsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { buildFeedRows, type FeedRow } from '../feedRows';
import { useOwnOpenRequests } from './useOwnOpenRequests';

// Push covers the calls that alert the user or involve them; polling covers the rest.
const REFETCH_INTERVAL_MS = 60_000;

export function useBloodFeed(): PaginatedQuery<FeedRow> {
  const { bloodType, city } = useCurrentUser();
  const isFocused = useIsFocused();
  const ownRequests = useOwnOpenRequests();
  const options = listBloodRequestsInfiniteOptions();
  // The server orders by these profile fields, so a change of either is another list.
  const profileKey = { ...options.queryKey[0], bloodType, city };
  const feedQuery = usePaginatedQuery({
    ...options,
    queryKey: [profileKey],
    refetchInterval: isFocused && REFETCH_INTERVAL_MS,
  });
  const items = useMemo(
    () => buildFeedRows(ownRequests, feedQuery.items, bloodType),
    [ownRequests, feedQuery.items, bloodType],
  );

  return { ...feedQuery, items };
}
