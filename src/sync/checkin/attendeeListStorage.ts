import { z } from 'zod';
import type { AttendeeList, CheckinAttendee } from '../../api/generated';
import { zAttendeeList, zCheckinAttendee } from '../../api/generated/zod.gen';
import type { UserStorage } from '../../auth/userStorage';
import { readStoredJson } from '../../utils/storedJson';

const HEADERS_KEY = 'attendeeLists';
// Android cannot read a value above 2 MB, and an arrival should rewrite only a small one.
export const CHUNK_SIZE = 250;

const headerSchema = zAttendeeList.omit({ items: true });
type ListHeader = z.infer<typeof headerSchema>;

async function readHeaders(storage: UserStorage): Promise<ListHeader[]> {
  return (
    (await readStoredJson(storage, HEADERS_KEY, headerSchema.array())) ?? []
  );
}

function getChunkKeys({ event, totalCount }: ListHeader): string[] {
  return Array.from(
    { length: Math.ceil(totalCount / CHUNK_SIZE) },
    (_, index) => `${HEADERS_KEY}/${event.id}/${index}`,
  );
}

function getChunk(
  list: AttendeeList | undefined,
  index: number,
): CheckinAttendee[] {
  return list?.items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE) ?? [];
}

export async function loadAttendeeList(
  storage: UserStorage,
  eventId: string,
): Promise<AttendeeList | undefined> {
  const header = (await readHeaders(storage)).find(
    ({ event }) => event.id === eventId,
  );
  if (!header) {
    return undefined;
  }
  const chunks = await Promise.all(
    getChunkKeys(header).map(key =>
      readStoredJson(storage, key, zCheckinAttendee.array()),
    ),
  );
  // After a damaged chunk, the next synchronisation sees the wrong count and fetches everything.
  return { ...header, items: chunks.flatMap(chunk => chunk ?? []) };
}

/** Write the chunks of `list` whose attendees are not identical to those of `storedList`. */
export async function saveAttendeeList(
  storage: UserStorage,
  list: AttendeeList,
  storedList?: AttendeeList,
): Promise<void> {
  const chunkKeys = getChunkKeys(list);
  for (const [index, key] of chunkKeys.entries()) {
    const chunk = getChunk(list, index);
    const storedChunk = getChunk(storedList, index);
    if (
      chunk.length !== storedChunk.length ||
      chunk.some((item, offset) => item !== storedChunk[offset])
    ) {
      await storage.setItem(key, JSON.stringify(chunk));
    }
  }
  const surplusKeys = storedList
    ? getChunkKeys(storedList).slice(chunkKeys.length)
    : [];
  await Promise.all(surplusKeys.map(storage.removeItem));

  // Written last, so that an interrupted save leaves an older `syncedAt` and loses no change.
  const { event, totalCount, syncedAt } = list;
  const otherHeaders = (await readHeaders(storage)).filter(
    header => header.event.id !== event.id,
  );
  await storage.setItem(
    HEADERS_KEY,
    JSON.stringify([...otherHeaders, { event, totalCount, syncedAt }]),
  );
}

export async function removeAttendeeLists(
  storage: UserStorage,
  shouldRemove: (header: ListHeader) => boolean,
): Promise<void> {
  const headers = await readHeaders(storage);
  const removedHeaders = headers.filter(shouldRemove);
  if (removedHeaders.length > 0) {
    await Promise.all(
      removedHeaders.flatMap(getChunkKeys).map(storage.removeItem),
    );
    await storage.setItem(
      HEADERS_KEY,
      JSON.stringify(headers.filter(header => !shouldRemove(header))),
    );
  }
}
