import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { ListManagedApplicationsData } from '../../../api/generated';
import { listManagedApplicationsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { useOrganisation } from '../../../session/useOrganisation';
import { BulkToolbar } from './BulkToolbar';
import { useApplicantColumns } from './useApplicantColumns';
import { useApplicationSelection } from './useApplicationSelection';

const PAGE_SIZE = 50;
const STAGE_FILTERS = [
  'decision',
  'accepted',
  'completion',
  'completed',
] as const;

type Filter = (typeof STAGE_FILTERS)[number] | 'all';

const QUERIES_BY_FILTER: Record<Filter, ListManagedApplicationsData['query']> =
  {
    all: {},
    decision: { awaiting: 'decision' },
    accepted: { status: ['accepted'] },
    completion: { awaiting: 'completion' },
    completed: { status: ['completed'] },
  };

/** Without `listingId`, covers every listing of the organisation and opens on the unanswered applications. */
export function ApplicantTable({ listingId }: { listingId?: string }) {
  const { t } = useTranslation(['applicants', 'shell']);
  const { id } = useOrganisation();
  const filters: Filter[] = listingId
    ? ['all', ...STAGE_FILTERS]
    : [...STAGE_FILTERS, 'all'];
  const [filter, setFilter] = useUrlFilter(filters);
  const query = usePaginatedQuery(
    listManagedApplicationsInfiniteOptions({
      path: { organisation_id: id },
      query: { ...QUERIES_BY_FILTER[filter], listingId, limit: PAGE_SIZE },
    }),
  );
  const { selectionColumns, selectedApplications, clearSelection } =
    useApplicationSelection(query.items);
  const columns = useApplicantColumns({ hasListingColumn: !listingId });

  return (
    <PaginatedTable
      label={t('shell:pages.applicants')}
      query={query}
      columns={[...selectionColumns, ...columns]}
      getRowKey={application => application.id}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t(`filters.${filter}.emptyTitle`)}
          message={t(`filters.${filter}.emptyMessage`)}
        />
      }
      toolbar={
        selectedApplications.length > 0 ? (
          <BulkToolbar
            applications={selectedApplications}
            onClear={clearSelection}
          />
        ) : (
          <FilterChips
            options={filters.map(value => ({
              value,
              label: t(`filters.${value}.label`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        )
      }
    />
  );
}
