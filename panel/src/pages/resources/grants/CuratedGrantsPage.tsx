import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Landmark, Plus } from 'lucide-react';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GrantResponse } from '../../../api/generated';
import { listCuratedGrantsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { NoResultsState } from '../../../components/NoResultsState';
import { PageHeader } from '../../../components/PageHeader';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { SearchField } from '../../../components/SearchField';
import { StatusTag } from '../../../components/StatusTag';
import { TitleCell } from '../../../components/TitleCell';
import { CuratedGrantMenu } from './CuratedGrantMenu';
import { GrantDialog } from './GrantDialog';
import { useGrantTexts } from './useGrantTexts';

function PublicationTag({ grant }: { grant: GrantResponse }) {
  const { t } = useTranslation('grants');
  if (grant.isWithdrawn) {
    return <StatusTag tone="warning">{t('withdrawn')}</StatusTag>;
  }
  return grant.deadline && moment().isAfter(grant.deadline, 'day') ? (
    <StatusTag>{t('deadline.closed')}</StatusTag>
  ) : (
    <StatusTag tone="success">{t('curation.listed')}</StatusTag>
  );
}

export function CuratedGrantsPage() {
  const { t } = useTranslation(['grants', 'shell']);
  const { formatAmountRange, formatDeadline } = useGrantTexts();
  const [searchText, setSearchText] = useState('');
  const [isAdding, addDialog] = useDisclosure();
  const grantsQuery = usePaginatedQuery(
    listCuratedGrantsInfiniteOptions({ query: { q: searchText } }),
  );
  const columns: Column<GrantResponse>[] = [
    {
      header: t('grant'),
      renderCell: grant => (
        <TitleCell title={grant.title} caption={grant.funder} />
      ),
    },
    {
      header: t('amount.label'),
      renderCell: formatAmountRange,
      isSecondary: true,
    },
    { header: t('deadline.label'), renderCell: formatDeadline },
    {
      header: t('curation.status'),
      renderCell: grant => <PublicationTag grant={grant} />,
    },
    { renderCell: grant => <CuratedGrantMenu grant={grant} /> },
  ];

  return (
    <>
      <PageHeader
        title={t('shell:pages.grantDirectory')}
        description={t('curation.introduction')}
        actions={
          <Button leftSection={<Plus />} onClick={addDialog.open}>
            {t('form.addCurated')}
          </Button>
        }
      />
      <PaginatedTable
        label={t('shell:pages.grantDirectory')}
        query={grantsQuery}
        columns={columns}
        getRowKey={grant => grant.id}
        toolbar={<SearchField label={t('search')} onSearch={setSearchText} />}
        emptyState={
          searchText ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon={Landmark}
              title={t('curation.emptyTitle')}
              message={t('form.curatedHint')}
            />
          )
        }
      />
      {isAdding && <GrantDialog onClose={addDialog.close} />}
    </>
  );
}
