import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { updateBloodRequestMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useConfirmedMutation } from '../../../components/useConfirmedMutation';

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
  const { variant, ...appearance } = APPEARANCES[status];
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...updateBloodRequestMutation(),
      meta: { invalidates: ['blood'] },
    },
    { path: { request_id: requestId }, body: { status } },
  );

  return (
    <>
      <ActionButton
        {...appearance}
        variant={variant}
        label={t(`close.${status}.action`)}
        requiresNetwork
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        {...appearance}
        title={t(`close.${status}.title`)}
        message={t(`close.${status}.message`)}
        confirmLabel={t(`close.${status}.confirm`)}
        cancelLabel={t('close.keepOpen')}
      />
    </>
  );
}
