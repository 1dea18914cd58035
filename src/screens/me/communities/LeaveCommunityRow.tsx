import { invalidateTags } from '@damla/common/api/invalidation';
import { useQueryClient } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import type { CommunityResponse } from '../../../api/generated';
import { leaveCommunityMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useCloseScreen } from '../../../components/useCloseScreen';
import { useConfirmedMutation } from '../../../components/useConfirmedMutation';
import { MEMBERSHIP_TAGS } from './membership';

export function LeaveCommunityRow({
  community,
}: {
  community: CommunityResponse;
}) {
  const { t } = useTranslation('communities');
  const closeScreen = useCloseScreen();
  const queryClient = useQueryClient();
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...leaveCommunityMutation(),
      onSuccess() {
        closeScreen();
        // `meta.invalidates` would first refetch this screen, which now answers 404.
        invalidateTags(queryClient, MEMBERSHIP_TAGS);
      },
    },
    { path: { community_id: community.id } },
  );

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
        {...dialogProps}
        tone="danger"
        icon={LogOut}
        title={t('leave.title', { name: community.name })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
      />
    </>
  );
}
