import { invalidateAffectedQueries } from '@damla/common/api/invalidation';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';

/** Receive the session's push messages, and refetch the queries that they outdate. */
export function startLiveUpdates(
  { pushGateway, queryClient }: AppRuntime,
  sessionToken: string,
): Cleanup {
  const unsubscribe = pushGateway.onReceive(message =>
    invalidateAffectedQueries(queryClient, message),
  );
  const unregister = pushGateway.register(sessionToken);

  return () => {
    unregister();
    unsubscribe();
  };
}
