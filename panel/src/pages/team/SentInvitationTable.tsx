import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvitationResponse } from '../../api/generated';
import { listSentInvitationsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../components/DataTable';
import { NameCell } from '../../components/NameCell';
import { PaginatedTable } from '../../components/PaginatedTable';
import { StatusTag } from '../../components/StatusTag';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisation } from '../../session/useOrganisation';
import { RoleTag } from './RoleTag';
import { SentInvitationMenu } from './SentInvitationMenu';

export function SentInvitationTable(tableProps: {
  toolbar: ReactNode;
  emptyState: ReactNode;
}) {
  const { t } = useTranslation('team');
  const { formatRelativeTime } = useFormatters();
  const { id, role } = useOrganisation();
  const invitationsQuery = usePaginatedQuery(
    listSentInvitationsInfiniteOptions({ path: { organisation_id: id } }),
  );
  const columns: Column<InvitationResponse>[] = [
    {
      header: t('email'),
      renderCell: invitation => <NameCell name={invitation.email} />,
    },
    {
      header: t('role'),
      renderCell: invitation => <RoleTag role={invitation.role} />,
    },
    {
      header: t('invitations.expires'),
      renderCell: ({ expiresAt }) =>
        Date.parse(expiresAt) > Date.now() ? (
          formatRelativeTime(expiresAt)
        ) : (
          <StatusTag tone="warning">{t('invitations.expired')}</StatusTag>
        ),
    },
    {
      renderCell: invitation =>
        role === 'owner' && <SentInvitationMenu invitation={invitation} />,
    },
  ];

  return (
    <PaginatedTable
      {...tableProps}
      label={t('invitations.title')}
      query={invitationsQuery}
      columns={columns}
      getRowKey={invitation => invitation.id}
    />
  );
}
