import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useState } from 'react';

/** A mutation behind a `ConfirmDialog`, which closes when it settles so that a toast is visible. */
export function useConfirmedMutation<Data, Failure, Variables>(
  options: UseMutationOptions<Data, Failure, Variables>,
  variables: NoInfer<Variables>,
) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const { mutate, isPending } = useMutation({
    ...options,
    onSettled: closeDialog,
  });

  return {
    openDialog: () => setIsOpen(true),
    dialogProps: {
      isOpen,
      isLoading: isPending,
      requiresNetwork: true,
      onConfirm: () => mutate(variables),
      onCancel: closeDialog,
    },
  };
}
