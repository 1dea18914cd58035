import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { canRequestCheckin } from '../../../components/checkin/canRequestCheckin';
import { getUpcomingTicketsOptions } from '../../../sync/tickets';

/** Return the user's ticket code for `eventId`, or without one, for the only event whose check-in is open. */
export function useOwnTicketCode(
  eventId: string | undefined,
): string | undefined {
  const tickets = usePaginatedQuery(getUpcomingTicketsOptions()).items.filter(
    ticket =>
      eventId ? ticket.eventId === eventId : canRequestCheckin(ticket.event),
  );
  return tickets.length === 1 ? tickets[0].ticketCode : undefined;
}
