import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { blockUserMutation } from '../../api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '../ConfirmDialog';
import { SecondaryButton } from '../SecondaryButton';
import { showToast } from '../showToast';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { BLOCK_TAGS } from './blockTags';

interface BlockUserButtonProps {
  userId: string;
  onBlocked: () => void;
}

export function BlockUserButton({ userId, onBlocked }: BlockUserButtonProps) {
  const { t } = useTranslation('moderation');
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...blockUserMutation(),
      meta: { invalidates: BLOCK_TAGS },
      onSuccess() {
        showToast({ message: t('block.done') });
        onBlocked();
      },
    },
    { path: { user_id: userId } },
  );

  return (
    <>
      <SecondaryButton
        icon={Ban}
        label={t('block.action')}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        tone="danger"
        icon={Ban}
        title={t('block.title')}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
      />
    </>
  );
}
