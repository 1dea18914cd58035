import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button } from '@mantine/core';
import { Landmark } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Category } from '../../../api/generated';
import { listGrantsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { NoResultsState } from '../../../components/NoResultsState';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { SearchField } from '../../../components/SearchField';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import { FilterSelect } from '../FilterSelect';
import { useDirectoryColumns } from './useDirectoryColumns';

const SCOPES = ['matching', 'open', 'private'] as const;
const CLOSING_DAY_COUNTS = [14, 30, 90];

export function GrantDirectory() {
  const { t } = useTranslation(['grants', 'common']);
  const [scope, setScope] = useUrlFilter(SCOPES);
  const [searchText, setSearchText] = useState('');
  const [theme, setTheme] = useState<Category>();
  const [closingWithinDays, setClosingWithinDays] = useState<number>();
  const grantsQuery = usePaginatedQuery(
    listGrantsInfiniteOptions({
      path: useOrganisationParameter(),
      query: { scope, q: searchText, theme, closingWithinDays },
    }),
  );

  const toolbar = (
    <>
      <FilterChips
        options={SCOPES.map(value => ({
          value,
          label: t(`scopes.${value}.label`),
        }))}
        value={scope}
        onChange={setScope}
      />

      <FilterSelect
        label={t('themes')}
        options={[
          { label: t('anyTheme') },
          ...Object.values(Category).map(value => ({
            value,
            label: t(`common:categories.${value}`),
          })),
        ]}
        value={theme}
        onChange={setTheme}
      />
      <FilterSelect
        label={t('deadline.label')}
        options={[
          { label: t('deadline.any') },
          ...CLOSING_DAY_COUNTS.map(count => ({
            value: count,
            label: t('deadline.within', { count }),
          })),
        ]}
        value={closingWithinDays}
        onChange={setClosingWithinDays}
      />
      <SearchField label={t('search')} onSearch={setSearchText} />
    </>
  );
  const emptyScopeState = (
    <EmptyState
      icon={Landmark}
      title={t(`scopes.${scope}.emptyTitle`)}
      message={t(`scopes.${scope}.emptyMessage`)}
      action={
        scope === 'matching' && (
          <Button variant="default" onClick={() => setScope('open')}>
            {t('browse')}
          </Button>
        )
      }
    />
  );

  return (
    <PaginatedTable
      label={t('views.directory')}
      query={grantsQuery}
      columns={useDirectoryColumns()}
      getRowKey={grant => grant.id}
      toolbar={toolbar}
      emptyState={
        searchText || theme || closingWithinDays ? (
          <NoResultsState />
        ) : (
          emptyScopeState
        )
      }
    />
  );
}
