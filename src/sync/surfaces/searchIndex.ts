import { QueryObserver } from '@tanstack/react-query';
import { listEvents, listListings } from '../../api/generated';
import type { Cleanup } from '../../auth/sessionTasks';
import { createAppFormatters } from '../../i18n/createAppFormatters';
import type { AppRuntime } from '../../runtime';
import type { SearchItem } from '../../services';
import { buildItemLink } from '../parseLink';
import { createChangePublisher } from './changePublisher';

const MAX_INDEXED_ITEMS_PER_TYPE = 100;

/** Return the saved listings and events that are neither cancelled nor over, earliest first. */
async function fetchSavedItems() {
  const limit = MAX_INDEXED_ITEMS_PER_TYPE;
  const [{ data: listings }, { data: events }] = await Promise.all([
    listListings({ query: { saved: true, limit } }),
    listEvents({ query: { relation: 'saved', limit } }),
  ]);
  return [
    ...listings.items.map(item => ({ ...item, type: 'listing' as const })),
    ...events.items.map(item => ({ ...item, type: 'event' as const })),
  ]
    .filter(item => item.status !== 'cancelled')
    .filter(item => Date.parse(item.endAt) > Date.now())
    .sort(
      (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
    );
}

/** Keep the user's saved listings and events in the system's search index. */
export function startSearchIndexSync({
  i18n,
  queryClient,
  services,
}: AppRuntime): Cleanup {
  const replaceItems = createChangePublisher(
    services.systemSearch.replaceItems,
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: [{ _id: 'savedItems', tags: ['listings', 'events'] }],
    queryFn: fetchSavedItems,
    meta: { isPersisted: false },
  });

  function indexItems(): void {
    const { formatDateTime } = createAppFormatters(i18n, services);
    const items = observer.getCurrentResult().data?.map((item): SearchItem => ({
      title: item.title,
      description: [
        item.organisation.name,
        item.cityName,
        formatDateTime(item.startAt, item.timeZone),
      ].join(' · '),
      url: buildItemLink(item.type, item.id),
      expiresAt: Date.parse(item.endAt),
    }));
    if (items) {
      replaceItems(items);
    }
  }

  const unsubscribe = observer.subscribe(indexItems);
  i18n.on('languageChanged', indexItems);

  return () => {
    unsubscribe();
    i18n.off('languageChanged', indexItems);
    return replaceItems([]);
  };
}
