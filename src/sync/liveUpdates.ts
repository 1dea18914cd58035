import { invalidateAffectedQueries } from '@damla/common/api/invalidation';
import type { QueryClient } from '@tanstack/react-query';
import { getUnreadCountOptions } from '../api/generated/@tanstack/react-query.gen';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';

/** The recipients of one blood alert spread their requests over this time. */
export const MAX_ALERT_REFETCH_DELAY_MS = 120_000;

function incrementUnreadCount(queryClient: QueryClient): void {
  queryClient.setQueryData(
    getUnreadCountOptions().queryKey,
    unread => unread && { count: unread.count + 1 },
  );
}

/** Receive the session's push messages, and refetch the queries that they outdate. */
export function startLiveUpdates(
  { pushGateway, queryClient }: AppRuntime,
  sessionToken: string,
): Cleanup {
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchInvalidatedQueries(): void {
    refetchTimer = undefined;
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.isInvalidated,
    });
  }

  const unsubscribe = pushGateway.onReceive(message => {
    invalidateAffectedQueries(queryClient, message);
    if (message.type === 'blood_request_created') {
      incrementUnreadCount(queryClient);
      refetchTimer ??= setTimeout(
        refetchInvalidatedQueries,
        Math.random() * MAX_ALERT_REFETCH_DELAY_MS,
      );
    }
  });
  const unregister = pushGateway.register(sessionToken);

  return () => {
    clearTimeout(refetchTimer);
    unregister();
    unsubscribe();
  };
}
