import { addPagingOptions } from '@damla/common/api/usePaginatedQuery';
import { InfiniteQueryObserver, type QueryClient } from '@tanstack/react-query';
import type { EventResponse, ListingResponse } from '../api/generated';
import {
  listEventsInfiniteOptions,
  listListingsInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';

const MAX_SYNCED_ITEMS_PER_TYPE = 100;

/** Has the feed's empty filters, so that the Saved filter reads the same cache entry. */
export const SAVED_LISTINGS_QUERY = {
  saved: true,
  limit: MAX_SYNCED_ITEMS_PER_TYPE,
  skills: [],
  categories: [],
};

export const SAVED_EVENTS_QUERY = {
  relation: 'saved',
  limit: MAX_SYNCED_ITEMS_PER_TYPE,
} as const;

export interface SavedItems {
  listings: ListingResponse[];
  events: EventResponse[];
}

/**
 * Keep the queries of saved listings and events active, and so in the offline
 * cache. Once both have data, calls `listener` at every change of their state.
 */
export function observeSavedItems(
  queryClient: QueryClient,
  listener: (savedItems: SavedItems) => void,
): () => void {
  const listingsObserver = new InfiniteQueryObserver(
    queryClient,
    addPagingOptions(
      listListingsInfiniteOptions({ query: SAVED_LISTINGS_QUERY }),
    ),
  );
  const eventsObserver = new InfiniteQueryObserver(
    queryClient,
    addPagingOptions(listEventsInfiniteOptions({ query: SAVED_EVENTS_QUERY })),
  );

  function notifyListener(): void {
    const listings = listingsObserver.getCurrentResult().data?.pages[0].items;
    const events = eventsObserver.getCurrentResult().data?.pages[0].items;
    if (listings && events) {
      listener({ listings, events });
    }
  }

  const unsubscribeListings = listingsObserver.subscribe(notifyListener);
  const unsubscribeEvents = eventsObserver.subscribe(notifyListener);
  return () => {
    unsubscribeListings();
    unsubscribeEvents();
  };
}
