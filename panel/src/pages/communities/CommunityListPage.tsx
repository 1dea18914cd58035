import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Anchor, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { HeartHandshake, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { CommunityResponse } from '../../api/generated';
import { listManagedCommunitiesInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { NameCell } from '../../components/NameCell';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { useFormatters } from '../../i18n/useFormatters';
import { useFullDate } from '../../i18n/useFullDate';
import {
  useOrganisation,
  useOrganisationPath,
} from '../../session/useOrganisation';
import { CommunityDialog } from './CommunityDialog';

export function CommunityListPage() {
  const { t } = useTranslation(['communities', 'shell', 'common']);
  const { formatNumber } = useFormatters();
  const formatFullDate = useFullDate();
  const { id, verified } = useOrganisation();
  const getPath = useOrganisationPath();
  const [isCreating, creationDialog] = useDisclosure();
  const communitiesQuery = usePaginatedQuery(
    listManagedCommunitiesInfiniteOptions({ path: { organisation_id: id } }),
  );
  const createButton = verified && (
    <Button leftSection={<Plus />} onClick={creationDialog.open}>
      {t('create.title')}
    </Button>
  );
  const columns: Column<CommunityResponse>[] = [
    {
      header: t('name'),
      renderCell: community => (
        <Anchor
          component={Link}
          to={getPath(`communities/${community.id}`)}
          c="var(--damla-text)"
        >
          <NameCell name={community.name} shape="rounded" />
        </Anchor>
      ),
    },
    {
      header: t('members.title'),
      renderCell: community => formatNumber(community.memberCount),
    },
    {
      header: t('invite.code'),
      renderCell: community => <bdi>{community.joinCode}</bdi>,
    },
    {
      header: t('created'),
      isSecondary: true,
      renderCell: community => formatFullDate(community.createdAt),
    },
  ];

  return (
    <>
      <PageHeader
        title={t('shell:pages.communities')}
        description={t('introduction')}
        actions={createButton}
      />
      <PaginatedTable
        label={t('shell:pages.communities')}
        query={communitiesQuery}
        columns={columns}
        getRowKey={community => community.id}
        emptyState={
          <EmptyState
            icon={HeartHandshake}
            title={t('emptyTitle')}
            message={
              verified
                ? t('emptyMessage')
                : t('common:errors.community_requires_verification')
            }
            action={createButton}
          />
        }
      />
      {isCreating && <CommunityDialog onClose={creationDialog.close} />}
    </>
  );
}
