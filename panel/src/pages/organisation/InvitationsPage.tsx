import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button } from '@mantine/core';
import { MailOpen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { InvitationResponse } from '../../api/generated';
import { listReceivedInvitationsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { NameCell } from '../../components/NameCell';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { useFormatters } from '../../i18n/useFormatters';
import { InvitationButtons } from './InvitationButtons';

export function InvitationsPage() {
  const { t } = useTranslation(['organisation', 'team', 'shell']);
  const { formatRelativeTime } = useFormatters();
  const invitationsQuery = usePaginatedQuery(
    listReceivedInvitationsInfiniteOptions(),
  );
  const columns: Column<InvitationResponse>[] = [
    {
      header: t('invitations.organisation'),
      renderCell: invitation => (
        <NameCell name={invitation.organisationName} shape="rounded" />
      ),
    },
    {
      header: t('team:role'),
      renderCell: invitation => t(`team:roles.${invitation.role}.title`),
    },
    {
      header: t('team:invitations.expires'),
      renderCell: invitation => formatRelativeTime(invitation.expiresAt),
    },
    {
      renderCell: invitation => (
        <InvitationButtons invitationId={invitation.id} />
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title={t('shell:switcher.invitations')}
        description={t('invitations.description')}
      />
      <PaginatedTable
        label={t('shell:switcher.invitations')}
        query={invitationsQuery}
        columns={columns}
        getRowKey={invitation => invitation.id}
        emptyState={
          <EmptyState
            icon={MailOpen}
            title={t('invitations.emptyTitle')}
            message={t('invitations.emptyMessage')}
            action={
              <Button component={Link} to="/register" variant="default">
                {t('register.title')}
              </Button>
            }
          />
        }
      />
    </>
  );
}
