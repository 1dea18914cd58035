import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EventResponse } from '../../api/generated';
import type { SessionTask } from '../../auth/sessionTasks';
import type { AppRuntime } from '../../runtime';
import { createMutex } from '../../utils/mutex';
import { readStoredJson } from '../../utils/storedJson';
import { observeTickets } from '../tickets';
import {
  type CountdownEvent,
  countdownEventSchema,
  type CountdownPhase,
  createCountdownPresenter,
} from './countdownPresenter';
import { readRegisteredEvents } from './registeredEvents';

const EVENTS_KEY = 'countdownEvents';

/** The countdowns that the user started. Each follows its event and its registration. */
export interface Countdowns {
  store: StoreApi<{ events: CountdownEvent[] }>;
  /** Requests the notification permission. */
  addEvent(event: EventResponse): Promise<CountdownPhase | 'denied'>;
  removeEvent(eventId: string): Promise<void>;
  /** Applies the cached tickets and the current time. */
  syncAll(): Promise<void>;
  start: SessionTask;
}

type Dependencies = Pick<
  AppRuntime,
  'i18n' | 'incomingLinks' | 'queryClient' | 'services'
>;

function copyEvent(event: EventResponse, copiedAt: number): CountdownEvent {
  return countdownEventSchema.parse({ ...event, copiedAt });
}

export function createCountdowns({
  i18n,
  incomingLinks,
  queryClient,
  services,
}: Dependencies): Countdowns {
  const store = createStore<{ events: CountdownEvent[] }>(() => ({
    events: [],
  }));
  const presenter = createCountdownPresenter(i18n, services);
  const runExclusive = createMutex();

  function getEventsExcept(eventId: string): CountdownEvent[] {
    return store.getState().events.filter(event => event.id !== eventId);
  }

  function saveEvent(event: CountdownEvent): void {
    store.setState({ events: [...getEventsExcept(event.id), event] });
  }

  async function addEvent(event: CountdownEvent) {
    const permission = await services.notifications.requestPermission();
    const phase = presenter.getPhase(event);
    const isReminderDenied = phase === 'scheduled' && permission !== 'granted';
    if (isReminderDenied || !(await services.countdown.isEnabled())) {
      return 'denied';
    }
    await presenter.present(event);
    saveEvent(event);
    return phase;
  }

  async function removeEvent(eventId: string): Promise<void> {
    await presenter.remove(eventId);
    store.setState({ events: getEventsExcept(eventId) });
  }

  async function syncEvent(storedEvent: CountdownEvent): Promise<void> {
    const tickets = readRegisteredEvents(queryClient);
    if (!tickets || tickets.fetchedAt < storedEvent.copiedAt) {
      return presenter.present(storedEvent);
    }
    const event = tickets.events.find(({ id }) => id === storedEvent.id);
    if (!event) {
      return removeEvent(storedEvent.id);
    }
    const updatedEvent = copyEvent(event, tickets.fetchedAt);
    saveEvent(updatedEvent);
    return presenter.present(updatedEvent);
  }

  async function syncAll(): Promise<void> {
    // A failure, such as a start in the background on iOS, is retried in the foreground.
    await runExclusive(() =>
      Promise.allSettled(store.getState().events.map(syncEvent)),
    );
  }

  async function removeAll(): Promise<void> {
    const { events } = store.getState();
    store.setState({ events: [] });
    await Promise.all(events.map(event => presenter.remove(event.id)));
  }

  return {
    store,
    syncAll,
    addEvent: event =>
      runExclusive(() => addEvent(copyEvent(event, Date.now()))),
    removeEvent: eventId => runExclusive(() => removeEvent(eventId)),
    async start({ storage }) {
      const storedEvents = await readStoredJson(
        storage,
        EVENTS_KEY,
        countdownEventSchema.array(),
      );
      store.setState({ events: storedEvents ?? [] });
      const unsubscribeFunctions = [
        store.subscribe(({ events }) =>
          storage.setItem(EVENTS_KEY, JSON.stringify(events)),
        ),
        observeTickets(queryClient, syncAll),
        focusManager.subscribe(syncAll),
        // Pressing a reminder while the app is open changes no focus, but opens its event.
        incomingLinks.store.subscribe(syncAll),
      ];
      syncAll();

      return () => {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        return runExclusive(removeAll);
      };
    },
  };
}
