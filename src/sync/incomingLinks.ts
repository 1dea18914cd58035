import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ItemType } from '../itemRoutes';
import type { Services } from '../services';
import { readStoredJson } from '../utils/storedJson';
import { itemReferenceSchema, parseLink } from './parseLink';

const PENDING_ITEM_KEY = 'pendingItem';

const pendingItemSchema = itemReferenceSchema.extend({ isShared: z.boolean() });

type PendingItem = z.infer<typeof pendingItemSchema>;

interface IncomingLinksState {
  signInToken: string | null;
  pendingItem: PendingItem | null;
}

/** Holds what a link asked for until the navigator is able to show it. */
export interface IncomingLinks {
  store: StoreApi<IncomingLinksState>;
  /** Open an item's screen as soon as a user is signed in and the navigator is mounted. */
  openItem(type: ItemType, id: string): void;
  clearPendingItem(): void;
  clearSignInToken(): void;
  stop(): void;
}

export async function startIncomingLinks({
  links,
  keyValueStorage,
}: Services): Promise<IncomingLinks> {
  const storedItem = await readStoredJson(
    keyValueStorage,
    PENDING_ITEM_KEY,
    pendingItemSchema,
  );
  const store = createStore<IncomingLinksState>(() => ({
    signInToken: null,
    pendingItem: storedItem,
  }));

  function setPendingItem(pendingItem: PendingItem): void {
    // The system may end the process while the user reads the sign-in mail.
    keyValueStorage.setItem(PENDING_ITEM_KEY, JSON.stringify(pendingItem));
    store.setState({ pendingItem });
  }

  function receiveUrl(url: string | null): void {
    const link = url === null ? null : parseLink(url);
    if (link?.kind === 'signIn') {
      store.setState({ signInToken: link.token });
    } else if (link) {
      setPendingItem({ ...link.item, isShared: link.kind === 'share' });
    }
  }

  const stop = links.subscribe(receiveUrl);
  // Not awaited: on Android it stays pending until there is an activity, and background tasks have none.
  links.getInitialUrl().then(receiveUrl);

  return {
    store,
    stop,
    openItem: (type, id) => setPendingItem({ type, id, isShared: false }),
    clearSignInToken: () => store.setState({ signInToken: null }),
    clearPendingItem() {
      keyValueStorage.removeItem(PENDING_ITEM_KEY);
      store.setState({ pendingItem: null });
    },
  };
}
