import type { Query, QueryClient } from '@tanstack/react-query';
import type { PushMessage } from '../generated';

function getQueryTags(query: Query): readonly string[] {
  const [generatedKey] = query.queryKey as [{ tags?: readonly string[] }];
  return generatedKey.tags ?? [];
}

/** Mark the queries that have any of the OpenAPI `tags` as stale, and refetch those of `refetchType`. */
export function invalidateTags(
  queryClient: QueryClient,
  tags: readonly string[] = [],
  refetchType: 'active' | 'none' = 'active',
): Promise<void> {
  return queryClient.invalidateQueries({
    refetchType,
    predicate: query => getQueryTags(query).some(tag => tags.includes(tag)),
  });
}

export function invalidateAffectedQueries(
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
    case 'blood_request_created':
      // Thousands of clients receive this at once, and their requests would overload the API.
      invalidateTags(queryClient, ['notifications', 'blood'], 'none');
      break;
    default:
      invalidateTags(queryClient, ['notifications']);
  }
}
