import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { UserRoundPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { PageHeader } from '../../components/PageHeader';
import { useUrlFilter } from '../../components/useUrlFilter';
import { useOrganisation } from '../../session/useOrganisation';
import { InviteDialog } from './InviteDialog';
import { MemberTable } from './MemberTable';
import { SentInvitationTable } from './SentInvitationTable';

const FILTERS = ['members', 'invitations'] as const;

export function TeamPage() {
  const { t } = useTranslation(['team', 'shell']);
  const { role } = useOrganisation();
  const [filter, setFilter] = useUrlFilter(FILTERS);
  const [isInviting, inviteDialog] = useDisclosure();
  const toolbar = (
    <FilterChips
      options={FILTERS.map(value => ({ value, label: t(`${value}.title`) }))}
      value={filter}
      onChange={setFilter}
    />
  );
  const inviteButton = role === 'owner' && (
    <Button leftSection={<UserRoundPlus />} onClick={inviteDialog.open}>
      {t('invite.title')}
    </Button>
  );

  return (
    <>
      <PageHeader
        title={t('shell:pages.team')}
        description={t('description')}
        actions={inviteButton}
      />
      {filter === 'members' ? (
        <MemberTable toolbar={toolbar} />
      ) : (
        <SentInvitationTable
          toolbar={toolbar}
          emptyState={
            <EmptyState
              icon={UserRoundPlus}
              title={t('invitations.emptyTitle')}
              message={t('invitations.emptyMessage')}
              action={inviteButton}
            />
          }
        />
      )}
      {isInviting && (
        <InviteDialog
          onClose={inviteDialog.close}
          onSent={() => setFilter('invitations')}
        />
      )}
    </>
  );
}
