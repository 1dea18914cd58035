import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../../api/fetchAllPages';
import { listManagedEvents } from '../../../api/generated';
import {
  getManagedEventOptions,
  listManagedEventsQueryKey,
} from '../../../api/generated/@tanstack/react-query.gen';
import { useOrganisationParameter } from '../../../session/useOrganisation';

/** The organisation's upcoming events, and the linked one even if it is not among them. */
export function useLinkableEvents(linkedEventId: string | null) {
  const path = useOrganisationParameter();
  const upcomingQuery = useQuery({
    queryKey: [...listManagedEventsQueryKey({ path }), 'linkable'],
    queryFn: ({ signal }) =>
      fetchAllPages(pageQuery =>
        listManagedEvents({
          path,
          query: { ...pageQuery, ended: false },
          signal,
        }),
      ),
  });
  const events =
    upcomingQuery.data?.filter(event => event.status !== 'cancelled') ?? [];
  const isLinkedEventMissing =
    linkedEventId !== null && !events.some(event => event.id === linkedEventId);
  const { data: linkedEvent } = useQuery({
    ...getManagedEventOptions({ path: { event_id: linkedEventId ?? '' } }),
    enabled: isLinkedEventMissing,
  });

  return {
    events:
      isLinkedEventMissing && linkedEvent ? [linkedEvent, ...events] : events,
    error: upcomingQuery.error,
  };
}
