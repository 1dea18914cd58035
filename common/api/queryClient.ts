import {
  MutationCache,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { ApiError, toApiError } from './ApiError';
import { invalidateTags } from './invalidation';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the result out of the offline cache. */
      isPersisted?: boolean;
      /** True keeps the result in a full offline cache, in preference to newer ones. */
      isPersistedFirst?: boolean;
    };
    mutationMeta: {
      /** OpenAPI tags of the queries to refetch before the mutation settles. */
      invalidates?: readonly string[];
      /** True when the screen displays the error itself, instead of a toast. */
      isErrorHandled?: boolean;
    };
  }
}

/** `gcTime` is how long an unused response stays cached, in milliseconds. */
export function createQueryClient(gcTime: number): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A failure offers Retry at once, and reconnecting refetches by itself.
      queries: {
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime,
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
