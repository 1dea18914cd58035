import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useErrorMessage } from './useErrorMessage';

/** Call `showError` for every failed mutation whose `meta` does not set `isErrorHandled`. */
export function useUnhandledMutationErrors(
  showError: (message: string) => void,
): void {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'error' &&
          !event.mutation.meta?.isErrorHandled
        ) {
          showError(getErrorMessage(event.action.error));
        }
      }),
    [queryClient, getErrorMessage, showError],
  );
}
