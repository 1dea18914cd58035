import type { QueryState } from '@damla/common/api/queryState';
import { useQuery } from '@tanstack/react-query';
import type { EventResponse, RegistrationResponse } from '../../api/generated';
import { getEventOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useCachedListItem } from '../useCachedListItem';

/** `data` is the newest copy in the cache, so a ticket opens offline from whichever list holds it. */
export function useEvent(eventId: string): QueryState<EventResponse> {
  const query = useQuery(getEventOptions({ path: { event_id: eventId } }));
  const ticket = useCachedListItem<RegistrationResponse>(
    'listRegistrations',
    eventId,
    'eventId',
  );
  const listCopies = [
    ticket && { ...ticket, data: ticket.data.event },
    useCachedListItem<EventResponse>('listEvents', eventId),
    useCachedListItem<EventResponse>('searchEvents', eventId),
  ];

  return listCopies.reduce<QueryState<EventResponse>>(
    (newest, copy) =>
      copy && copy.dataUpdatedAt > newest.dataUpdatedAt
        ? { ...newest, ...copy }
        : newest,
    { ...query },
  );
}
