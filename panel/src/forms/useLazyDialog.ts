import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ComponentType } from 'react';

const MUTATION_KEY = ['lazyDialog'];

export function useIsImportingDialog(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/**
 * Import a form dialog on `open`, which keeps the form libraries out of the caller's chunk.
 * `Dialog` is undefined while it is closed. A failed import shows a toast and keeps the page.
 */
export function useLazyDialog<Props>(
  importDialog: () => Promise<ComponentType<Props>>,
) {
  const { data, mutate, reset } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: importDialog,
  });
  return { Dialog: data, open: () => mutate(), close: reset };
}
