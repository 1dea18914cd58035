import { Button, Paper } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Building2, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';
import { listReceivedInvitationsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { getOrganisationPath } from '../../session/useOrganisation';
import { useSelectedOrganisation } from '../../session/useSelectedOrganisation';
import { useSession } from '../../session/useSession';

function Welcome() {
  const { t } = useTranslation('organisation');

  return (
    <>
      <PageHeader title={t('welcome.title')} />
      <Paper withBorder>
        <EmptyState
          icon={Building2}
          title={t('welcome.heading')}
          message={t('welcome.message')}
          action={
            <Button component={Link} to="/register" leftSection={<Plus />}>
              {t('register.title')}
            </Button>
          }
        />
      </Paper>
    </>
  );
}

/** Opens the user's organisation, the administrator's queue or a waiting invitation, in that order. */
export function StartPage() {
  const { user } = useSession();
  const organisation = useSelectedOrganisation();
  const invitationsQuery = useQuery(listReceivedInvitationsOptions());

  if (organisation) {
    return <Navigate to={getOrganisationPath(organisation.id)} replace />;
  }
  if (user.isAdmin) {
    return <Navigate to="/admin/verification" replace />;
  }
  return (
    <QueryContent query={invitationsQuery}>
      {({ items }) =>
        items.length > 0 ? <Navigate to="/invitations" replace /> : <Welcome />
      }
    </QueryContent>
  );
}
