import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button } from '@mantine/core';
import { CalendarDays, HandHeart, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { NoResultsState } from '../../components/NoResultsState';
import type {
  Opportunity,
  OpportunityKind,
} from '../../components/opportunities/opportunity';
import { OpportunityCell } from '../../components/opportunities/OpportunityCell';
import { OpportunityMenu } from '../../components/opportunities/OpportunityMenu';
import { PhaseTag } from '../../components/opportunities/PhaseTag';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { SearchField } from '../../components/SearchField';
import { OccupancyCell } from './OccupancyCell';
import { FILTERS, type OpportunityFilters } from './useOpportunityFilters';

interface OpportunityListProps<Item> {
  kind: OpportunityKind;
  query: PaginatedQuery<Item>;
  filters: OpportunityFilters;
}

export function OpportunityList<Item extends Opportunity>({
  kind,
  query,
  filters,
}: OpportunityListProps<Item>) {
  const { t } = useTranslation(['opportunities', 'shell']);
  const title = t(`shell:pages.${kind}`);
  const createButton = (
    <Button component={Link} to="new" leftSection={<Plus />}>
      {t(`${kind}.create`)}
    </Button>
  );
  const columns: Column<Item>[] = [
    {
      header: t(`${kind}.name`),
      renderCell: item => <OpportunityCell kind={kind} opportunity={item} />,
    },
    { header: t('city'), isSecondary: true, renderCell: item => item.cityName },
    {
      header: t(`${kind}.occupancy`),
      isCompact: true,
      renderCell: item => <OccupancyCell opportunity={item} />,
    },
    {
      header: t('status'),
      renderCell: item => <PhaseTag opportunity={item} />,
    },
    { renderCell: item => <OpportunityMenu opportunity={item} /> },
  ];
  const emptyState = filters.isDefault ? (
    <EmptyState
      icon={kind === 'listings' ? HandHeart : CalendarDays}
      title={t(`${kind}.emptyTitle`)}
      message={t(`${kind}.emptyMessage`)}
      action={createButton}
    />
  ) : (
    <NoResultsState />
  );

  return (
    <>
      <PageHeader
        title={title}
        description={t(`${kind}.description`)}
        actions={createButton}
      />
      <PaginatedTable
        label={title}
        query={query}
        columns={columns}
        getRowKey={item => item.id}
        emptyState={emptyState}
        toolbar={
          <>
            <FilterChips
              options={FILTERS.map(value => ({
                value,
                label: t(`filters.${value}`),
              }))}
              value={filters.filter}
              onChange={filters.setFilter}
            />
            <SearchField label={t('search')} onSearch={filters.setSearchText} />
          </>
        }
      />
    </>
  );
}
