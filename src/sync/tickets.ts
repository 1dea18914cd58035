import { addPagingOptions } from '@damla/common/api/usePaginatedQuery';
import {
  InfiniteQueryObserver,
  noop,
  type QueryClient,
} from '@tanstack/react-query';
import { listRegistrationsInfiniteOptions } from '../api/generated/@tanstack/react-query.gen';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';

const MAX_SYNCED_TICKETS = 100;

/** The user's registrations for events that have not ended, earliest first. */
export function getUpcomingTicketsOptions() {
  return {
    ...listRegistrationsInfiniteOptions({
      query: { ended: false, limit: MAX_SYNCED_TICKETS },
    }),
    meta: { isPersistedFirst: true },
  };
}

/** Keep the query of upcoming tickets active, and call `listener` when its state changes. */
export function observeTickets(
  queryClient: QueryClient,
  listener: () => void,
): () => void {
  const observer = new InfiniteQueryObserver(
    queryClient,
    addPagingOptions(getUpcomingTicketsOptions()),
  );
  return observer.subscribe(listener);
}

/** Keep upcoming tickets in the offline cache, even if the user never opens them while online. */
export function startTicketSync({ queryClient }: AppRuntime): Cleanup {
  return observeTickets(queryClient, noop);
}
