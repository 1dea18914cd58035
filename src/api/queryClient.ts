import {
  focusManager,
  MutationCache,
  onlineManager,
  type Query,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { ApiError, toApiError } from './ApiError';
import { CACHE_MAX_AGE_MS } from './persistedCache';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the result out of the offline cache. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** OpenAPI tags of the queries to refetch before the mutation settles. */
      invalidates?: readonly string[];
      /** True when the screen displays the error itself, instead of a toast. */
      isErrorHandled?: boolean;
    };
  }
}

function getQueryTags(query: Query): readonly string[] {
  const [generatedKey] = query.queryKey as [{ tags?: readonly string[] }];
  return generatedKey.tags ?? [];
}

/** Mark the queries that have any of the OpenAPI `tags` as stale, and refetch the active ones. */
export function invalidateTags(
  queryClient: QueryClient,
  tags: readonly string[] = [],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => getQueryTags(query).some(tag => tags.includes(tag)),
  });
}

function subscribeToAppFocus(
  setFocused: (isFocused: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function createQueryClient(): QueryClient {
  focusManager.setEventListener(subscribeToAppFocus);

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A failure offers Retry at once, and reconnecting refetches by itself.
      queries: {
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
      },
      // The default mode would queue an offline write and send it later, unannounced.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onMutate() {
        if (!onlineManager.isOnline()) {
          throw new ApiError(
            'offline',
            'Mutations are disabled while offline.',
          );
        }
      },
      onSuccess: (_data, _variables, _result, mutation) =>
        invalidateTags(queryClient, mutation.meta?.invalidates),
      onError(error, _variables, _result, mutation) {
        // A conflict means that the screen displayed outdated data.
        if (toApiError(error).status === 409) {
          invalidateTags(queryClient, mutation.meta?.invalidates);
        }
      },
    }),
  });
  return queryClient;
}
