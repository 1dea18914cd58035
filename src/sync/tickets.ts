import { InfiniteQueryObserver, noop } from '@tanstack/react-query';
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

/** Keep upcoming tickets in the offline cache, even if the user never opens them while online. */
export function startTicketSync({ queryClient }: AppRuntime): Cleanup {
  const observer = new InfiniteQueryObserver(queryClient, {
    ...getUpcomingTicketsOptions(),
    initialPageParam: {},
    getNextPageParam: page => page.nextCursor,
  });
  return observer.subscribe(noop);
}
