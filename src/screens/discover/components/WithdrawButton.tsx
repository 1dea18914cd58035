import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { withdrawApplicationMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/showToast';
import { useConfirmedMutation } from '../../../components/useConfirmedMutation';

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation('discover');
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...withdrawApplicationMutation(),
      meta: { invalidates: ['applications', 'listings'] },
      onSuccess: () => showToast({ message: t('withdraw.done') }),
    },
    { path: { application_id: applicationId } },
  );

  return (
    <>
      <ActionButton
        variant="outline"
        label={t('withdraw.action')}
        requiresNetwork
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        tone="danger"
        icon={Undo2}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
      />
    </>
  );
}
