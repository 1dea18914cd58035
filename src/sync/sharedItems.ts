import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionTask } from '../auth/sessionTasks';
import { useRuntime } from '../runtimeContext';
import { readStoredJson } from '../utils/storedJson';
import { type ItemReference, itemReferenceSchema } from './parseLink';

const SHARED_ITEMS_KEY = 'sharedItems';

export const MAX_SHARED_ITEMS = 10;

/** The items whose share links the signed-in user opened, newest first. */
export interface SharedItems {
  store: StoreApi<{ items: ItemReference[] }>;
  addItem(item: ItemReference): void;
  removeItem(id: string): void;
  startPersistence: SessionTask;
}

export function createSharedItems(): SharedItems {
  const store = createStore<{ items: ItemReference[] }>(() => ({ items: [] }));

  function getItemsExcept(id: string): ItemReference[] {
    return store.getState().items.filter(item => item.id !== id);
  }

  return {
    store,
    addItem({ type, id }) {
      const items = [{ type, id }, ...getItemsExcept(id)];
      store.setState({ items: items.slice(0, MAX_SHARED_ITEMS) });
    },
    removeItem: id => store.setState({ items: getItemsExcept(id) }),
    async startPersistence({ storage }) {
      const storedItems = await readStoredJson(
        storage,
        SHARED_ITEMS_KEY,
        itemReferenceSchema.array(),
      );
      store.setState({ items: storedItems ?? [] });
      const unsubscribe = store.subscribe(({ items }) =>
        storage.setItem(SHARED_ITEMS_KEY, JSON.stringify(items)),
      );

      return () => {
        unsubscribe();
        store.setState({ items: [] });
      };
    },
  };
}

export function useSharedItems() {
  const { store, removeItem } = useRuntime().sharedItems;
  const { items } = useStore(store);
  return { items, removeItem };
}
