import type { Params } from 'react-router';
import {
  getOverviewOptions,
  listManagedEventsOptions,
  listManagedListingsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import { getOrganisationsOptions } from '../../session/sessionQueries';
import { selectOrganisation } from '../../session/useSelectedOrganisation';

export function getOverviewQueries(organisationId: string) {
  const path = { organisation_id: organisationId };
  const upcomingRequest = { path, query: { ended: false } };
  return {
    overview: getOverviewOptions({ path }),
    listings: listManagedListingsOptions(upcomingRequest),
    events: listManagedEventsOptions(upcomingRequest),
  };
}

export function prefetchOverview({ organisationId = '' }: Params): void {
  const { overview, listings, events } = getOverviewQueries(organisationId);
  queryClient.prefetchQuery(overview);
  queryClient.prefetchQuery(listings);
  queryClient.prefetchQuery(events);
}

/** Prefetch the overview that the start page will open, without waiting for it to render. */
export async function prefetchSelectedOverview(): Promise<void> {
  const options = getOrganisationsOptions();
  await queryClient.prefetchQuery(options);
  const organisation = selectOrganisation(
    queryClient.getQueryData(options.queryKey) ?? [],
  );
  if (organisation) {
    prefetchOverview({ organisationId: organisation.id });
  }
}
