import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateBloodRequestMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

const APPEARANCES = {
  fulfilled: { icon: CircleCheck, tone: 'success', variant: 'solid' },
  cancelled: { icon: CircleX, tone: 'danger', variant: 'ghost' },
} as const;

interface CloseRequestButtonProps {
  requestId: string;
  status: keyof typeof APPEARANCES;
}

export function CloseRequestButton({
  requestId,
  status,
}: CloseRequestButtonProps) {
  const { t } = useTranslation('blood');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const { variant, ...appearance } = APPEARANCES[status];
  const closing = useMutation({
    ...updateBloodRequestMutation(),
    meta: { invalidates: ['blood'] },
    onSettled: closeDialog,
  });

  return (
    <>
      <ActionButton
        {...appearance}
        variant={variant}
        label={t(`close.${status}.action`)}
        requiresNetwork
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        {...appearance}
        isOpen={isDialogOpen}
        title={t(`close.${status}.title`)}
        message={t(`close.${status}.message`)}
        confirmLabel={t(`close.${status}.confirm`)}
        cancelLabel={t('close.keepOpen')}
        isLoading={closing.isPending}
        requiresNetwork
        onConfirm={() =>
          closing.mutate({ path: { request_id: requestId }, body: { status } })
        }
        onCancel={closeDialog}
      />
    </>
  );
}
