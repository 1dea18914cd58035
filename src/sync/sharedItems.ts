import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cleanup, SessionTask } from '../auth/sessionTasks';
import { useRuntime } from '../runtimeContext';
import type { MessageHighlightsService } from '../services';
import { readStoredJson } from '../utils/storedJson';
import {
  type ItemReference,
  itemReferenceSchema,
  parseLink,
} from './parseLink';

const SHARED_ITEMS_KEY = 'sharedItems';

export const MAX_SHARED_ITEMS = 10;

interface SharedItemsState {
  /** The items whose share links the signed-in user opened, newest first. */
  items: ItemReference[];
  /** The items that contacts sent in Messages, in the system's order. */
  highlights: ItemReference[];
}

export interface SharedItems {
  store: StoreApi<SharedItemsState>;
  addItem(item: ItemReference): void;
  startPersistence: SessionTask;
  observeHighlights(service: MessageHighlightsService): Cleanup;
}

function parseHighlights(urls: string[]): ItemReference[] {
  return urls
    .map(parseLink)
    .flatMap(link => (link?.kind === 'share' ? link.item : []))
    .slice(0, MAX_SHARED_ITEMS);
}

export function createSharedItems(): SharedItems {
  const store = createStore<SharedItemsState>(() => ({
    items: [],
    highlights: [],
  }));

  function getItemsExcept(id: string): ItemReference[] {
    return store.getState().items.filter(item => item.id !== id);
  }

  return {
    store,
    addItem({ type, id }) {
      const items = [{ type, id }, ...getItemsExcept(id)];
      store.setState({ items: items.slice(0, MAX_SHARED_ITEMS) });
    },
    observeHighlights(service) {
      const unsubscribe = service.subscribe(urls =>
        store.setState({ highlights: parseHighlights(urls) }),
      );
      return () => {
        unsubscribe();
        store.setState({ highlights: [] });
      };
    },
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

export function useSharedItems(): ItemReference[] {
  const { store } = useRuntime().sharedItems;
  const { items, highlights } = useStore(store);
  const itemsById = new Map(
    [...highlights, ...items].map(item => [item.id, item]),
  );
  return [...itemsById.values()];
}
