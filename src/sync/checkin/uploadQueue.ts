import { toApiError } from '@damla/common/api/ApiError';
import { getBackoffDelay } from '@damla/common/backoff';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionTask } from '../../auth/sessionTasks';
import { createMutex } from '../../utils/mutex';
import { readStoredJson } from '../../utils/storedJson';

const MAX_RETRY_DELAY_MS = 30_000;
const REFUSAL_STATUSES = [
  HttpStatusCode.NotFound,
  HttpStatusCode.Conflict,
  HttpStatusCode.UnprocessableEntity,
];

type QueueStore<Item> = StoreApi<{ items: Item[] }>;

export interface UploadQueue<Item> {
  store: QueueStore<Item>;
  /** Upload the pending items if the app is online. Never rejects. */
  flush(): Promise<void>;
  /** Restore the user's items, store every change, and flush on each reconnection. */
  start: SessionTask;
}

interface UploadQueueOptions<Item> {
  storageKey: string;
  itemSchema: ZodType<Item>;
  /** Send one request, and resolve to false if nothing was pending. A rejection is retried. */
  uploadNext(store: QueueStore<Item>): Promise<boolean>;
}

/** Return the code of a final refusal by the API. Any other `error` is rethrown, to be retried. */
export function getRefusalCode(error: unknown): string {
  const { code, status } = toApiError(error);
  // A captive portal answers with any status, but never with one of the API's codes.
  if (
    code === 'unknown' ||
    status === null ||
    !REFUSAL_STATUSES.includes(status)
  ) {
    throw error;
  }
  return code;
}

export function createUploadQueue<Item>({
  storageKey,
  itemSchema,
  uploadNext,
}: UploadQueueOptions<Item>): UploadQueue<Item> {
  const store = createStore<{ items: Item[] }>(() => ({ items: [] }));
  const runExclusive = createMutex();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function uploadPendingItems(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (onlineManager.isOnline() && (await uploadNext(store))) {
        failureCount = 0;
      }
    } catch {
      retryTimer = setTimeout(
        flush,
        getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS),
      );
      failureCount += 1;
    }
  }

  function flush(): Promise<void> {
    return runExclusive(uploadPendingItems);
  }

  return {
    store,
    flush,
    async start({ storage }) {
      const storedItems = await readStoredJson(
        storage,
        storageKey,
        itemSchema.array(),
      );
      store.setState({ items: storedItems ?? [] });
      const subscriptions = [
        store.subscribe(({ items }) =>
          storage.setItem(storageKey, JSON.stringify(items)),
        ),
        onlineManager.subscribe(flush),
        focusManager.subscribe(flush),
      ];
      flush();

      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        clearTimeout(retryTimer);
        store.setState({ items: [] });
      };
    },
  };
}
