import { QueryObserver, queryOptions } from '@tanstack/react-query';
import {
  type BloodRequestSummary,
  listBloodRequests,
} from '../../api/generated';
import type { SessionTask } from '../../auth/sessionTasks';
import type { AppRuntime } from '../../runtime';
import { observeTickets } from '../tickets';
import { createChangePublisher } from './changePublisher';
import { readRegisteredEvents } from './registeredEvents';
import { getSurfaceLocale } from './surfaceLocale';
import { buildWidgetSnapshot, MAX_WIDGET_ITEMS } from './widgetSnapshot';

const BLOOD_FEED_PAGE_SIZE = 50;

/** Keeps the snapshot of the widgets and the watch current. */
export interface WidgetSync {
  /** Publishes the cached data. Resolves once the system has it. */
  publish(): Promise<void>;
  start: SessionTask;
}

/** Return the requests that the user can answer: those in `city` first, then the newest. */
async function fetchMatchingRequests(
  city: string | null | undefined,
): Promise<BloodRequestSummary[]> {
  const { data } = await listBloodRequests({
    query: { limit: BLOOD_FEED_PAGE_SIZE },
  });
  return data.items
    .filter(request => request.isMatch && !request.isOwn)
    .sort(
      (first, second) =>
        Number(second.city === city) - Number(first.city === city) ||
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    )
    .slice(0, MAX_WIDGET_ITEMS);
}

export function createWidgetSync({
  auth,
  i18n,
  queryClient,
  services,
}: Pick<AppRuntime, 'auth' | 'i18n' | 'queryClient' | 'services'>): WidgetSync {
  const publishSnapshot = createChangePublisher(
    services.widgets.publishSnapshot,
  );
  const getUser = () => auth.store.getState().session?.user;
  const requestOptions = queryOptions({
    // The result depends on the profile's blood type and city.
    queryKey: [{ _id: 'matchingBloodRequests', tags: ['blood', 'me'] }],
    queryFn: () => fetchMatchingRequests(getUser()?.city),
  });

  async function publish(): Promise<void> {
    const locale = getSurfaceLocale(i18n, services);
    const user = getUser();
    const events = readRegisteredEvents(queryClient)?.events;
    const bloodRequests = queryClient.getQueryData(requestOptions.queryKey);
    if (!user) {
      await publishSnapshot(buildWidgetSnapshot(locale, null));
    } else if (events && bloodRequests) {
      const data = { events, bloodRequests, bloodType: user.bloodType };
      await publishSnapshot(buildWidgetSnapshot(locale, data));
    }
  }

  i18n.on('languageChanged', publish);

  return {
    publish,
    start() {
      const unsubscribeFunctions = [
        observeTickets(queryClient, publish),
        new QueryObserver(queryClient, requestOptions).subscribe(publish),
        auth.store.subscribe(publish),
      ];
      return () => {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        return publish();
      };
    },
  };
}
