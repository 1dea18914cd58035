import { invalidateTags } from '@damla/common/api/invalidation';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommunityResponse } from '../../../api/generated';
import { leaveCommunityMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { MEMBERSHIP_TAGS } from './membership';

export function LeaveCommunityRow({
  community,
}: {
  community: CommunityResponse;
}) {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const leave = useMutation({
    ...leaveCommunityMutation(),
    meta: { isErrorHandled: true },
    onSuccess() {
      setIsDialogOpen(false);
      navigation.goBack();
      // `meta.invalidates` would first refetch this screen, which now answers 404.
      invalidateTags(queryClient, MEMBERSHIP_TAGS);
    },
  });

  function openDialog() {
    leave.reset();
    setIsDialogOpen(true);
  }

  return (
    <>
      <ListRow
        isDestructive
        requiresNetwork
        icon={LogOut}
        title={t('leave.action')}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        tone="danger"
        icon={LogOut}
        title={t('leave.title', { name: community.name })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        requiresNetwork
        isLoading={leave.isPending}
        error={leave.error ? getErrorMessage(leave.error) : undefined}
        onConfirm={() => leave.mutate({ path: { community_id: community.id } })}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
