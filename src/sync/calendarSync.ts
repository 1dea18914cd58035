import { isNotFoundError } from '@damla/common/api/queryState';
import {
  QueriesObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EventResponse } from '../api/generated';
import { getEventOptions } from '../api/generated/@tanstack/react-query.gen';
import type { SessionTask } from '../auth/sessionTasks';
import type { CalendarEntry, CalendarService } from '../services';
import { createMutex } from '../utils/mutex';
import { readStoredJson } from '../utils/storedJson';

const LINKS_KEY = 'calendarLinks';
const REMINDER_MINUTES = [24 * 60, 60];

const linkSchema = z.object({
  eventId: z.string(),
  entryId: z.string(),
  /** The entry as last written. The user's own edits survive until the event changes. */
  entryJson: z.string(),
});

type CalendarLink = z.infer<typeof linkSchema>;

/** Keeps one entry in the device's calendar for each added event, and follows the event's changes. */
export interface CalendarSync {
  store: StoreApi<{ links: CalendarLink[] }>;
  /** Requires the calendar permission. */
  addEvent(event: EventResponse): Promise<'added' | 'updated'>;
  removeEvent(eventId: string): Promise<void>;
  start: SessionTask;
}

function buildCalendarEntry(event: EventResponse): CalendarEntry {
  const { title, startAt, endAt, timeZone } = event;
  return {
    title,
    startAt,
    endAt,
    timeZone,
    location: `${event.address}, ${event.cityName}`,
    notes: `${event.organisation.name}\n${event.shareUrl}`,
    reminderMinutes: REMINDER_MINUTES,
  };
}

function getLinkedEventOptions({ eventId }: CalendarLink) {
  return getEventOptions({ path: { event_id: eventId } });
}

export function createCalendarSync(
  calendar: CalendarService,
  queryClient: QueryClient,
): CalendarSync {
  const store = createStore<{ links: CalendarLink[] }>(() => ({ links: [] }));
  // Without it, a double tap would create two entries.
  const runExclusive = createMutex();

  function findLink(eventId: string): CalendarLink | undefined {
    return store.getState().links.find(link => link.eventId === eventId);
  }

  function getLinksExcept(eventId: string): CalendarLink[] {
    return store.getState().links.filter(link => link.eventId !== eventId);
  }

  function saveLink(
    eventId: string,
    entryId: string,
    entry: CalendarEntry,
  ): void {
    const link = { eventId, entryId, entryJson: JSON.stringify(entry) };
    store.setState({ links: [...getLinksExcept(eventId), link] });
  }

  function deleteLink(eventId: string): void {
    store.setState({ links: getLinksExcept(eventId) });
  }

  async function addEvent(event: EventResponse) {
    const entry = buildCalendarEntry(event);
    const link = findLink(event.id);
    const isUpdated = link && (await calendar.updateEntry(link.entryId, entry));
    saveLink(
      event.id,
      isUpdated ? link.entryId : await calendar.createEntry(entry),
      entry,
    );
    return isUpdated ? 'updated' : 'added';
  }

  async function removeEvent(eventId: string): Promise<void> {
    const link = findLink(eventId);
    if (link) {
      await calendar.removeEntry(link.entryId);
      deleteLink(eventId);
    }
  }

  async function syncLink(link: CalendarLink): Promise<void> {
    const { eventId, entryId, entryJson } = link;
    const query = queryClient.getQueryState(
      getLinkedEventOptions(link).queryKey,
    );
    if (isNotFoundError(query?.error) || query?.data?.status === 'cancelled') {
      return removeEvent(eventId);
    }
    // An invalidated copy, such as one from the offline cache, can predate a postponement.
    if (!query?.data || query.isInvalidated) {
      return;
    }

    const entry = buildCalendarEntry(query.data);
    const hasChanged = JSON.stringify(entry) !== entryJson;
    const isDeletedByUser =
      hasChanged && !(await calendar.updateEntry(entryId, entry));
    if (isDeletedByUser || Date.parse(entry.endAt) < Date.now()) {
      deleteLink(eventId);
    } else if (hasChanged) {
      saveLink(eventId, entryId, entry);
    }
  }

  function syncAllLinks(): void {
    // A failure, such as a revoked permission, is retried when the event is next fetched.
    runExclusive(() =>
      Promise.allSettled(store.getState().links.map(syncLink)),
    );
  }

  return {
    store,
    addEvent: event => runExclusive(() => addEvent(event)),
    removeEvent: eventId => runExclusive(() => removeEvent(eventId)),
    async start({ storage }) {
      const storedLinks =
        (await readStoredJson(storage, LINKS_KEY, linkSchema.array())) ?? [];
      store.setState({ links: storedLinks });
      const observer = new QueriesObserver(
        queryClient,
        storedLinks.map(getLinkedEventOptions),
      );
      const stopObserving = observer.subscribe(syncAllLinks);
      const stopPersisting = store.subscribe(({ links }) => {
        storage.setItem(LINKS_KEY, JSON.stringify(links));
        observer.setQueries(
          links.map(getLinkedEventOptions) as QueryObserverOptions[],
        );
      });

      return () => {
        stopPersisting();
        stopObserving();
        store.setState({ links: [] });
      };
    },
  };
}
