import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { FilePen, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { listProposalsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { PaginatedTable } from '../../../components/PaginatedTable';
import {
  useOrganisationParameter,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { NewProposalDialog } from './NewProposalDialog';
import { useProposalColumns } from './useProposalColumns';

export function ProposalListPage() {
  const { t } = useTranslation(['proposals', 'shell']);
  const getPath = useOrganisationPath();
  const [isCreating, createDialog] = useDisclosure();
  const proposalsQuery = usePaginatedQuery(
    listProposalsInfiniteOptions({ path: useOrganisationParameter() }),
  );

  return (
    <>
      <PageHeader
        title={t('shell:pages.proposals')}
        description={t('list.introduction')}
        actions={
          <Button leftSection={<Plus />} onClick={createDialog.open}>
            {t('create.title')}
          </Button>
        }
      />
      <PaginatedTable
        label={t('shell:pages.proposals')}
        query={proposalsQuery}
        columns={useProposalColumns()}
        getRowKey={proposal => proposal.id}
        emptyState={
          <EmptyState
            icon={FilePen}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={
              <Button component={Link} to={getPath('grants')} variant="default">
                {t('list.findGrant')}
              </Button>
            }
          />
        }
      />
      {isCreating && <NewProposalDialog onClose={createDialog.close} />}
    </>
  );
}
