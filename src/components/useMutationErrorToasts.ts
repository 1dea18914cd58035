import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useErrorMessage } from '../api/useErrorMessage';
import { showToast } from './showToast';

/** Show a toast for every failed mutation whose `meta` does not set `isErrorHandled`. */
export function useMutationErrorToasts(): void {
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
          showToast({
            tone: 'danger',
            message: getErrorMessage(event.action.error),
          });
        }
      }),
    [queryClient, getErrorMessage],
  );
}
