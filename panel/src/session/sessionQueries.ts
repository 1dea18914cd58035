import { queryOptions } from '@tanstack/react-query';
import { fetchAllPages } from '../api/fetchAllPages';
import { listManagedOrganisations } from '../api/generated';
import {
  getMeOptions,
  listManagedOrganisationsQueryKey,
} from '../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../api/queryClient';

export function getOrganisationsOptions() {
  return queryOptions({
    queryKey: listManagedOrganisationsQueryKey(),
    queryFn: ({ signal }) =>
      fetchAllPages(query => listManagedOrganisations({ query, signal })),
  });
}

export function prefetchSession(): void {
  queryClient.prefetchQuery(getMeOptions());
  queryClient.prefetchQuery(getOrganisationsOptions());
}
