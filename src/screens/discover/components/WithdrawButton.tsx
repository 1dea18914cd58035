import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withdrawApplicationMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/showToast';

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation('discover');
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useMutation({
    ...withdrawApplicationMutation(),
    meta: { invalidates: ['applications', 'listings'] },
    onSuccess: () => showToast({ message: t('withdraw.done') }),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ActionButton
        variant="outline"
        label={t('withdraw.action')}
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        tone="danger"
        icon={Undo2}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
        isLoading={withdrawal.isPending}
        requiresNetwork
        onConfirm={() =>
          withdrawal.mutate({ path: { application_id: applicationId } })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
