import { useMutation } from '@tanstack/react-query';
import type { ComponentType } from 'react';

/**
 * Import a form dialog on `open`, which keeps the form libraries out of the caller's chunk.
 * `Dialog` is undefined while it is closed. A failed import shows a toast and keeps the page.
 */
export function useLazyDialog<Props>(
  importDialog: () => Promise<ComponentType<Props>>,
) {
  const { data, mutate, reset } = useMutation({ mutationFn: importDialog });
  return { Dialog: data, open: () => mutate(), close: reset };
}
