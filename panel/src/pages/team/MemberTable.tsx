import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberResponse } from '../../api/generated';
import { listMembersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AccountCell } from '../../components/AccountCell';
import type { Column } from '../../components/DataTable';
import { NoResultsState } from '../../components/NoResultsState';
import { PaginatedTable } from '../../components/PaginatedTable';
import { useFullDate } from '../../i18n/useFullDate';
import { useOrganisation } from '../../session/useOrganisation';
import { MemberMenu } from './MemberMenu';
import { RoleTag } from './RoleTag';

export function MemberTable({ toolbar }: { toolbar: ReactNode }) {
  const { t } = useTranslation('team');
  const formatFullDate = useFullDate();
  const { id } = useOrganisation();
  const membersQuery = usePaginatedQuery(
    listMembersInfiniteOptions({ path: { organisation_id: id } }),
  );
  const columns: Column<MemberResponse>[] = [
    {
      header: t('members.name'),
      renderCell: member => <AccountCell account={member} />,
    },
    { header: t('role'), renderCell: member => <RoleTag role={member.role} /> },
    {
      header: t('members.joined'),
      renderCell: member => formatFullDate(member.createdAt),
    },
    { renderCell: member => <MemberMenu member={member} /> },
  ];

  return (
    <PaginatedTable
      label={t('members.title')}
      query={membersQuery}
      columns={columns}
      getRowKey={member => member.userId}
      toolbar={toolbar}
      emptyState={<NoResultsState />}
    />
  );
}
