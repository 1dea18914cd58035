import { toApiError } from '@damla/common/api/ApiError';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DehydratedState,
  type InfiniteData,
  noop,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {
  type AsyncStorage,
  type PersistedClient,
  persistQueryClient,
} from '@tanstack/react-query-persist-client';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTERS = 600_000;

export const MAX_PERSISTED_PAGES = 3;

/** Increment when screens can no longer render the responses that an earlier release stored. */
const CACHE_VERSION = '1';

type DehydratedQuery = DehydratedState['queries'][number];

function shouldPersistQuery({ meta, state }: Query): boolean {
  const errorStatus = state.error && toApiError(state.error).status;
  const isGone = errorStatus === 403 || errorStatus === 404;
  return meta?.isPersisted !== false && state.data !== undefined && !isGone;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

/** Keep the last good data, marked stale. Errors are dropped: an axios error holds the session token. */
function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function comparePriority(
  first: DehydratedQuery,
  second: DehydratedQuery,
): number {
  const getRank = ({ meta }: DehydratedQuery) =>
    meta?.isPersistedFirst ? 0 : 1;
  return (
    getRank(first) - getRank(second) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serialise the queries of highest priority that fit in `MAX_CACHE_CHARACTERS`. */
function serializeCache(cache: PersistedClient): string {
  const candidates = cache.clientState.queries
    .map(toStoredQuery)
    .sort(comparePriority);

  const queries: DehydratedQuery[] = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of candidates) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCharacters) {
      queries.push(query);
      remainingCharacters -= characterCount;
    }
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Restore the query cache from `storage` and keep saving it. Returns the function that stops and erases it. */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: AsyncStorage,
): Promise<() => Promise<void>> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    serialize: serializeCache,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  // The library discards an unreadable cache before it rejects, so the app can start without one.
  await restoration.catch(noop);

  return async () => {
    unsubscribe();
    await persister.removeClient();
  };
}
