import { createStore } from 'zustand/vanilla';
import type { CalendarEntry, CalendarService } from '../../src/services';
import type { Fake } from './fake';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from './permissions';

interface CalendarState extends PermissionState {
  entries: (CalendarEntry & { id: string })[];
  createdCount: number;
}

export function createFakeCalendar(): Fake<CalendarService, CalendarState> {
  const store = createStore<CalendarState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    entries: [],
    createdCount: 0,
  }));

  function getEntriesExcept(id: string) {
    return store.getState().entries.filter(entry => entry.id !== id);
  }

  return {
    store,
    ...createFakePermission(store),
    async createEntry(entry) {
      const { entries, createdCount } = store.getState();
      const id = String(createdCount);
      store.setState({
        entries: [...entries, { ...entry, id }],
        createdCount: createdCount + 1,
      });
      return id;
    },
    async updateEntry(id, entry) {
      const exists = store.getState().entries.some(other => other.id === id);
      if (exists) {
        store.setState({
          entries: [...getEntriesExcept(id), { ...entry, id }],
        });
      }
      return exists;
    },
    removeEntry: async id => store.setState({ entries: getEntriesExcept(id) }),
  };
}
