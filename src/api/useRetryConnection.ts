import { useRuntime } from '../runtimeContext';

/** Return a function that checks the server at once. Stale queries refetch if it answers. */
export function useRetryConnection(): () => Promise<void> {
  return useRuntime().connectivity.checkServer;
}
