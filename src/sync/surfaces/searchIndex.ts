import type { Cleanup } from '../../auth/sessionTasks';
import { createAppFormatters } from '../../i18n/createAppFormatters';
import type { AppRuntime } from '../../runtime';
import type { SearchItem } from '../../services';
import { buildItemLink } from '../parseLink';
import { observeSavedItems, type SavedItems } from '../savedItems';
import { createChangePublisher } from './changePublisher';

/** Return the listings and events that are neither cancelled nor over, earliest first. */
function selectUpcomingItems({ listings, events }: SavedItems) {
  return [
    ...listings.map(item => ({ ...item, type: 'listing' as const })),
    ...events.map(item => ({ ...item, type: 'event' as const })),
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
  let upcomingItems: ReturnType<typeof selectUpcomingItems> | undefined;

  function indexItems(): void {
    const { formatDateTime } = createAppFormatters(i18n, services);
    const items = upcomingItems?.map((item): SearchItem => ({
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

  const unsubscribe = observeSavedItems(queryClient, savedItems => {
    upcomingItems = selectUpcomingItems(savedItems);
    indexItems();
  });
  i18n.on('languageChanged', indexItems);

  return () => {
    unsubscribe();
    i18n.off('languageChanged', indexItems);
    return replaceItems([]);
  };
}
