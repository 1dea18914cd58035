import {
  invalidateAffectedQueries,
  invalidateTags,
} from '@damla/common/api/invalidation';
import { maintainPushConnection } from '@damla/common/api/pushConnection';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetch the queries that the server's messages outdate, while the caller is mounted. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      maintainPushConnection({
        apiUrl: window.location.origin,
        onMessage: message => invalidateAffectedQueries(queryClient, message),
        // The refetch receives a 401, which opens the sign-in page.
        onSessionRejected: () => invalidateTags(queryClient, ['me']),
      }),
    [queryClient],
  );
}
