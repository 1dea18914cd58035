import type { QueryClient } from '@tanstack/react-query';
import type { PushMessage } from '../api/generated';
import { invalidateTags } from '../api/queryClient';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';

function invalidateAffectedQueries(
  queryClient: QueryClient,
  message: PushMessage,
): void {
  switch (message.type) {
    case 'heartbeat':
      break;
    case 'ready':
      // Any change may have been missed. A request in flight is recent enough.
      queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      break;
    case 'change':
      invalidateTags(queryClient, message.tags);
      break;
    default:
      invalidateTags(queryClient, ['notifications']);
  }
}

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
