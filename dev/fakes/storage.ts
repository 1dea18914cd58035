import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../src/services';
import type { Fake } from './fake';

interface StorageState {
  items: Record<string, string>;
}

/** Implements both `KeyValueStorage` and `SecureStorage`. */
export function createFakeStorage(): Fake<KeyValueStorage, StorageState> {
  const store = createStore<StorageState>(() => ({ items: {} }));

  return {
    store,
    getItem: async key => store.getState().items[key] ?? null,
    getAllKeys: async () => Object.keys(store.getState().items),
    async setItem(key, value) {
      store.setState(({ items }) => ({ items: { ...items, [key]: value } }));
    },
    async removeItem(key) {
      const items = { ...store.getState().items };
      delete items[key];
      store.setState({ items });
    },
  };
}
