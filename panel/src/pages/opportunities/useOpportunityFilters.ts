import { useState } from 'react';
import { useUrlFilter } from '../../components/useUrlFilter';
import { useOrganisation } from '../../session/useOrganisation';

export const FILTERS = ['upcoming', 'past', 'cancelled'] as const;

const QUERIES_BY_FILTER = {
  upcoming: { ended: false },
  past: { ended: true },
  cancelled: { status: 'cancelled' },
} as const;

export type OpportunityFilters = ReturnType<typeof useOpportunityFilters>;

/** The toolbar's state, and the `request` options that it stands for. */
export function useOpportunityFilters() {
  const { id } = useOrganisation();
  const [filter, setFilter] = useUrlFilter(FILTERS);
  const [searchText, setSearchText] = useState('');

  return {
    filter,
    setFilter,
    setSearchText,
    isDefault: filter === FILTERS[0] && searchText === '',
    request: {
      path: { organisation_id: id },
      query: { ...QUERIES_BY_FILTER[filter], q: searchText },
    },
  };
}
