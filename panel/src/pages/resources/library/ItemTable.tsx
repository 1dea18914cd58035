import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Group } from '@mantine/core';
import { FileText, Globe, Library, Link2, Lock } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LibraryItemResponse, LibraryScope } from '../../../api/generated';
import { listLibraryItemsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { IconDisc } from '../../../components/IconDisc';
import { NoResultsState } from '../../../components/NoResultsState';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { SearchField } from '../../../components/SearchField';
import { StatusTag } from '../../../components/StatusTag';
import { TitleCell } from '../../../components/TitleCell';
import { useOrganisationParameter } from '../../../session/useOrganisation';

function renderItemCell(item: LibraryItemResponse) {
  return (
    <Group gap="sm" wrap="nowrap">
      <IconDisc icon={item.url ? Link2 : FileText} />
      <TitleCell
        title={item.title}
        caption={[item.source, item.year, item.licence]
          .filter(Boolean)
          .join(' · ')}
      >
        <Group gap={4} mt={6}>
          {item.tags.map(tag => (
            <StatusTag key={tag}>
              <bdi>{tag}</bdi>
            </StatusTag>
          ))}
        </Group>
      </TitleCell>
    </Group>
  );
}

export function ItemTable({
  renderActions,
}: {
  renderActions: (item: LibraryItemResponse) => ReactNode;
}) {
  const { t } = useTranslation('library');
  const [scope, setScope] = useState<LibraryScope>('own');
  const [searchText, setSearchText] = useState('');
  const itemsQuery = usePaginatedQuery(
    listLibraryItemsInfiniteOptions({
      path: useOrganisationParameter(),
      query: { scope, q: searchText },
    }),
  );
  const columnsByScope: Record<LibraryScope, Column<LibraryItemResponse>> = {
    own: {
      header: t('items.visibility'),
      renderCell: ({ isShared }) => (
        <StatusTag
          tone={isShared ? 'success' : 'neutral'}
          icon={isShared ? Globe : Lock}
        >
          {t(isShared ? 'items.shared' : 'items.private')}
        </StatusTag>
      ),
    },
    shared: {
      header: t('items.sharedBy'),
      renderCell: item => <bdi>{item.organisationName}</bdi>,
    },
  };

  return (
    <PaginatedTable
      label={t('views.documents')}
      query={itemsQuery}
      columns={[
        { header: t('form.title'), renderCell: renderItemCell },
        columnsByScope[scope],
        { renderCell: renderActions },
      ]}
      getRowKey={item => item.id}
      toolbar={
        <>
          <FilterChips
            options={Object.values(LibraryScope).map(value => ({
              value,
              label: t(`scopes.${value}.label`),
            }))}
            value={scope}
            onChange={setScope}
          />
          <SearchField label={t('items.search')} onSearch={setSearchText} />
        </>
      }
      emptyState={
        searchText ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={Library}
            title={t(`scopes.${scope}.emptyTitle`)}
            message={t(`scopes.${scope}.emptyMessage`)}
          />
        )
      }
    />
  );
}
