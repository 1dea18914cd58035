import { z } from 'zod';
import type { NotificationResponse } from '../../api/generated';
import type { UserStorage } from '../../auth/userStorage';
import { readStoredJson } from '../../utils/storedJson';

const HISTORY_KEY = 'notificationHistory';

export const MAX_HISTORY_LENGTH = 200;

const historySchema = z.object({
  /** The time of sign-in. Catch-up leaves earlier notifications to the inbox. */
  startTime: z.number(),
  /** The notifications already displayed, newest first. */
  entries: z.array(z.object({ id: z.string(), time: z.number() })),
  /** The number of blood calls in the collapsed notification of other cities. */
  collapsedCount: z.number(),
  /** The request of the latest call in that notification. */
  collapsedRequestId: z.string().optional(),
});

export type DisplayHistory = z.infer<typeof historySchema>;

export function saveHistory(
  storage: UserStorage,
  history: DisplayHistory,
): Promise<void> {
  return storage.setItem(HISTORY_KEY, JSON.stringify(history));
}

export async function loadHistory(
  storage: UserStorage,
): Promise<DisplayHistory> {
  let history = await readStoredJson(storage, HISTORY_KEY, historySchema);
  if (!history) {
    history = { startTime: Date.now(), entries: [], collapsedCount: 0 };
    await saveHistory(storage, history);
  }
  return history;
}

/** A notification older than all entries of a full history counts as displayed: it may have been evicted. */
export function wasDisplayed(
  { entries }: DisplayHistory,
  { id, createdAt }: NotificationResponse,
): boolean {
  const evictionTime = entries.at(MAX_HISTORY_LENGTH - 1)?.time ?? 0;
  return (
    Date.parse(createdAt) <= evictionTime ||
    entries.some(entry => entry.id === id)
  );
}

export function recordDisplay(
  history: DisplayHistory,
  { id, createdAt }: NotificationResponse,
): void {
  history.entries = [...history.entries, { id, time: Date.parse(createdAt) }]
    .sort((first, second) => second.time - first.time)
    .slice(0, MAX_HISTORY_LENGTH);
}
