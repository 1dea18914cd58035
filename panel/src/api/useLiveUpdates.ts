import {
  invalidateAffectedQueries,
  invalidateTags,
} from '@damla/common/api/invalidation';
import { maintainPushConnection } from '@damla/common/api/pushConnection';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** While `isSignedIn`, refetch the queries that the server's messages outdate. */
export function useLiveUpdates(isSignedIn: boolean): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isSignedIn) {
      return maintainPushConnection({
        apiUrl: window.location.origin,
        onMessage: message => invalidateAffectedQueries(queryClient, message),
        // The refetch receives a 401, which opens the sign-in page.
        onSessionRejected: () => invalidateTags(queryClient, ['me']),
      });
    }
  }, [isSignedIn, queryClient]);
}
