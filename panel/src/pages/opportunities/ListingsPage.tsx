import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { listManagedListingsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { OpportunityList } from './OpportunityList';
import { useOpportunityFilters } from './useOpportunityFilters';

export function ListingsPage() {
  const filters = useOpportunityFilters();
  const query = usePaginatedQuery(
    listManagedListingsInfiniteOptions(filters.request),
  );
  return <OpportunityList kind="listings" query={query} filters={filters} />;
}
