import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { isolateText } from '@damla/common/bidi';
import { UserRoundMinus, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type CommunityMemberResponse,
  removeCommunityMember,
} from '../../api/generated';
import { listCommunityMembersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ActionMenu } from '../../components/ActionMenu';
import { createConfirmedAction } from '../../components/confirmDialog';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { NameCell } from '../../components/NameCell';
import { PaginatedTable } from '../../components/PaginatedTable';
import { useFullDate } from '../../i18n/useFullDate';

export function CommunityMemberTable({ communityId }: { communityId: string }) {
  const { t } = useTranslation('communities');
  const formatFullDate = useFullDate();
  const path = { community_id: communityId };
  const membersQuery = usePaginatedQuery(
    listCommunityMembersInfiniteOptions({ path }),
  );

  function createRemovalAction({
    userId,
    displayName,
  }: CommunityMemberResponse) {
    return createConfirmedAction({
      icon: UserRoundMinus,
      title: t('remove.title', { name: isolateText(displayName) }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      isDestructive: true,
      sendRequest: () =>
        removeCommunityMember({ path: { ...path, user_id: userId } }),
      invalidates: ['communities'],
      successMessage: t('remove.done'),
    });
  }

  const columns: Column<CommunityMemberResponse>[] = [
    {
      header: t('members.name'),
      renderCell: member => <NameCell name={member.displayName} />,
    },
    {
      header: t('members.joined'),
      renderCell: member => formatFullDate(member.joinedAt),
    },
    {
      renderCell: member => (
        <ActionMenu
          itemName={member.displayName}
          actions={[createRemovalAction(member)]}
        />
      ),
    },
  ];

  return (
    <PaginatedTable
      label={t('members.title')}
      query={membersQuery}
      columns={columns}
      getRowKey={member => member.userId}
      emptyState={
        <EmptyState
          icon={UsersRound}
          title={t('members.emptyTitle')}
          message={t('members.emptyMessage')}
        />
      }
    />
  );
}
