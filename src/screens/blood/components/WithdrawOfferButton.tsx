import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { withdrawBloodResponseMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SecondaryButton } from '../../../components/SecondaryButton';
import { showToast } from '../../../components/showToast';
import { useConfirmedMutation } from '../../../components/useConfirmedMutation';

export function WithdrawOfferButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('blood', { keyPrefix: 'withdraw' });
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...withdrawBloodResponseMutation(),
      meta: { invalidates: ['blood'] },
      onSuccess: () => showToast({ message: t('done') }),
    },
    { path: { request_id: requestId } },
  );

  return (
    <>
      <SecondaryButton
        label={t('action')}
        requiresNetwork
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        tone="danger"
        icon={Undo2}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
      />
    </>
  );
}
