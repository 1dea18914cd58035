import { createStore } from 'zustand/vanilla';
import type {
  Countdown,
  CountdownService,
  DeviceNotification,
} from '../../src/services';
import type { Fake } from './fake';

interface CountdownState {
  isEnabled: boolean;
  countdowns: Countdown[];
  reminders: (DeviceNotification & { timestamp: number })[];
}

/** Has the 8-hour limit of iOS. */
export function createFakeCountdown(): Fake<CountdownService, CountdownState> {
  const store = createStore<CountdownState>(() => ({
    isEnabled: true,
    countdowns: [],
    reminders: [],
  }));

  function getStateExcept(id: string) {
    const { countdowns, reminders } = store.getState();
    return {
      countdowns: countdowns.filter(countdown => countdown.id !== id),
      reminders: reminders.filter(reminder => reminder.id !== id),
    };
  }

  return {
    store,
    maxDurationMs: 8 * 60 * 60 * 1000,
    isEnabled: async () => store.getState().isEnabled,
    async display(countdown) {
      const { countdowns, reminders } = getStateExcept(countdown.id);
      store.setState({ countdowns: [...countdowns, countdown], reminders });
    },
    async scheduleReminder(reminder, timestamp) {
      const { reminders } = getStateExcept(reminder.id);
      store.setState({ reminders: [...reminders, { ...reminder, timestamp }] });
    },
    remove: async id => store.setState(getStateExcept(id)),
  };
}
