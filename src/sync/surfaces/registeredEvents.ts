import type { QueryClient } from '@tanstack/react-query';
import type { EventResponse } from '../../api/generated';
import { getEventState } from '../../components/events/eventState';
import { getUpcomingTicketsOptions } from '../tickets';

interface RegisteredEvents {
  /** Earliest first. */
  events: EventResponse[];
  fetchedAt: number;
}

/** Return the events at which the user holds a seat and has not checked in, or null before they load. */
export function readRegisteredEvents(
  queryClient: QueryClient,
): RegisteredEvents | null {
  const query = queryClient.getQueryState(getUpcomingTicketsOptions().queryKey);
  if (!query?.data) {
    return null;
  }
  const events = query.data.pages
    .flatMap(page => page.items.map(ticket => ticket.event))
    .filter(event => getEventState(event, Date.now()) === 'registered');
  return { events, fetchedAt: query.dataUpdatedAt };
}
