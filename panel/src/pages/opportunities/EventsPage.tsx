import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { listManagedEventsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { OpportunityList } from './OpportunityList';
import { useOpportunityFilters } from './useOpportunityFilters';

export function EventsPage() {
  const filters = useOpportunityFilters();
  const query = usePaginatedQuery(
    listManagedEventsInfiniteOptions(filters.request),
  );
  return <OpportunityList kind="events" query={query} filters={filters} />;
}
