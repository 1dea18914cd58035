import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blockUserMutation } from '../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../ActionButton';
import { ConfirmDialog } from '../ConfirmDialog';
import { showToast } from '../showToast';
import { BLOCK_TAGS } from './blockTags';

interface BlockUserButtonProps {
  userId: string;
  onBlocked: () => void;
}

export function BlockUserButton({ userId, onBlocked }: BlockUserButtonProps) {
  const { t } = useTranslation('moderation');
  const [isConfirming, setIsConfirming] = useState(false);
  const block = useMutation({
    ...blockUserMutation(),
    meta: { invalidates: BLOCK_TAGS },
    onSuccess() {
      showToast({ message: t('block.done') });
      onBlocked();
    },
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ActionButton
        variant="ghost"
        tone="neutral"
        size="small"
        icon={Ban}
        label={t('block.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        tone="danger"
        icon={Ban}
        title={t('block.title')}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        isLoading={block.isPending}
        requiresNetwork
        onConfirm={() => block.mutate({ path: { user_id: userId } })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
