import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { Button, Group, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from './ActionMenu';
import { DialogTitle } from './DialogTitle';
import { ErrorBanner } from './ErrorBanner';
import { showSuccessToast } from './showToast';

const MODAL_ID = 'confirm';

interface ConfirmOptions {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  sendRequest: () => Promise<unknown>;
  /** OpenAPI tags to refetch before the dialog closes. */
  invalidates: readonly string[];
  successMessage: string;
  onSuccess?: () => void;
}

function setIsDismissible(isDismissible: boolean): void {
  modals.updateModal({
    modalId: MODAL_ID,
    closeOnEscape: isDismissible,
    closeOnClickOutside: isDismissible,
  });
}

function ConfirmBody({
  message,
  confirmLabel,
  isDestructive,
  sendRequest,
  invalidates,
  successMessage,
  onSuccess,
}: ConfirmOptions) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();
  const mutation = useMutation({
    mutationFn: sendRequest,
    meta: { invalidates, isErrorHandled: true },
    // Closing the dialog during the request would hide its failure.
    onMutate: () => setIsDismissible(false),
    onError: () => setIsDismissible(true),
    onSuccess() {
      modals.close(MODAL_ID);
      showSuccessToast(successMessage);
      onSuccess?.();
    },
  });

  return (
    <Stack gap="lg">
      <Text c="neutral">{message}</Text>
      {mutation.isError && (
        <ErrorBanner>{getErrorMessage(mutation.error)}</ErrorBanner>
      )}
      <Group justify="flex-end" gap="xs">
        <Button
          variant="default"
          data-autofocus
          disabled={mutation.isPending}
          onClick={() => modals.close(MODAL_ID)}
        >
          {t('goBack')}
        </Button>
        <Button
          color={isDestructive ? 'danger' : 'brand'}
          loading={mutation.isPending}
          onClick={() => mutation.mutate()}
        >
          {confirmLabel}
        </Button>
      </Group>
    </Stack>
  );
}

/** Ask before `sendRequest`. The dialog displays its progress, and stays open if it fails. */
export function openConfirmDialog(options: ConfirmOptions): void {
  modals.open({
    modalId: MODAL_ID,
    withCloseButton: false,
    title: (
      <DialogTitle
        icon={options.icon}
        tone={options.isDestructive ? 'danger' : 'brand'}
      >
        {options.title}
      </DialogTitle>
    ),
    children: <ConfirmBody {...options} />,
  });
}

/** An `ActionMenu` item that opens the dialog, and has its icon and confirm label. */
export function createConfirmedAction(options: ConfirmOptions): MenuAction {
  const { confirmLabel, icon, isDestructive } = options;
  return {
    label: confirmLabel,
    icon,
    isDestructive,
    onSelect: () => openConfirmDialog(options),
  };
}
