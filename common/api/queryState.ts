import { toApiError } from './ApiError';

const HTTP_NOT_FOUND = 404;

/** The part of a TanStack Query result that the state components read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  isRefetchError: boolean;
  refetch: () => Promise<unknown>;
}

export function isNotFoundError(error: unknown): boolean {
  return Boolean(error) && toApiError(error).status === HTTP_NOT_FOUND;
}

/** Returns `query.data`, unless a later request for it was answered with 404. */
export function getAvailableData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  return isNotFoundError(query.error) ? undefined : query.data;
}
