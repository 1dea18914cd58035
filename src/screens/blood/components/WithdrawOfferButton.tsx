import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withdrawBloodResponseMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/showToast';
import { SecondaryButton } from './SecondaryButton';

export function WithdrawOfferButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('blood', { keyPrefix: 'withdraw' });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const withdrawal = useMutation({
    ...withdrawBloodResponseMutation(),
    meta: { invalidates: ['blood'] },
    onSuccess: () => showToast({ message: t('done') }),
    onSettled: closeDialog,
  });

  return (
    <>
      <SecondaryButton
        label={t('action')}
        requiresNetwork
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        tone="danger"
        icon={Undo2}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        isLoading={withdrawal.isPending}
        requiresNetwork
        onConfirm={() => withdrawal.mutate({ path: { request_id: requestId } })}
        onCancel={closeDialog}
      />
    </>
  );
}
