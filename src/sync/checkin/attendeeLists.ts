import { isNotFoundError } from '@damla/common/api/queryState';
import {
  mergeAttendees,
  syncAttendeeList,
} from '@damla/common/checkin/attendeeList';
import {
  onlineManager,
  type QueryClient,
  queryOptions,
  replaceEqualDeep,
} from '@tanstack/react-query';
import {
  type AttendeeList,
  type CheckinAttendee,
  getAttendeeList,
} from '../../api/generated';
import { getAttendeeListQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import type { SessionContext } from '../../auth/sessionTasks';
import type { UserStorage } from '../../auth/userStorage';
import { createMutex } from '../../utils/mutex';
import { waitForSuccess } from '../../utils/waitForSuccess';
import {
  loadAttendeeList,
  removeAttendeeLists,
  saveAttendeeList,
} from './attendeeListStorage';
import { RESPONSE_TIMEOUT_MS, isCorrectionPeriodOver } from './scanStatus';

export type AttendeeLists = ReturnType<typeof createAttendeeLists>;

function getQueryKey(eventId: string) {
  return getAttendeeListQueryKey({ path: { event_id: eventId } });
}

/** The staff's attendee lists. They outgrow the offline cache, so they have their own storage. */
export function createAttendeeLists(queryClient: QueryClient) {
  const runExclusive = createMutex();
  let userStorage: UserStorage | undefined;
  let clockOffsetMs = 0;

  async function accessStorage<Result>(
    operation: (storage: UserStorage) => Promise<Result>,
  ) {
    const storage = userStorage;
    return storage && runExclusive(() => operation(storage));
  }

  function getList(eventId: string): AttendeeList | undefined {
    return queryClient.getQueryData(getQueryKey(eventId));
  }

  /** Load the stored list into the query cache, unless that already has one. */
  async function restoreList(eventId: string): Promise<void> {
    await accessStorage(async storage => {
      const list = getList(eventId)
        ? undefined
        : await loadAttendeeList(storage, eventId);
      if (list && storage === userStorage) {
        queryClient.setQueryData(getQueryKey(eventId), list, {
          updatedAt: Date.parse(list.syncedAt),
        });
      }
    });
  }

  /** Return `list` with its unchanged attendees shared with the cached list, and start saving it. */
  function storeList(list: AttendeeList): AttendeeList {
    const previousList = getList(list.event.id);
    const sharedList = replaceEqualDeep(previousList, list);
    accessStorage(storage =>
      saveAttendeeList(storage, sharedList, previousList),
    );
    return sharedList;
  }

  async function fetchList(
    eventId: string,
    signal: AbortSignal,
    since?: string,
  ): Promise<AttendeeList> {
    const requestTime = Date.now();
    try {
      const { data } = await getAttendeeList({
        path: { event_id: eventId },
        query: { since },
        signal,
      });
      clockOffsetMs = Date.parse(data.syncedAt) - requestTime;
      return data;
    } catch (error) {
      if (isNotFoundError(error)) {
        // The user is no longer staff of this event.
        await accessStorage(storage =>
          removeAttendeeLists(storage, ({ event }) => event.id === eventId),
        );
      }
      throw error;
    }
  }

  function getQueryOptions(eventId: string) {
    return queryOptions({
      queryKey: getQueryKey(eventId),
      staleTime: 0,
      meta: { isPersisted: false },
      async queryFn({ signal }) {
        await restoreList(eventId);
        return storeList(
          await syncAttendeeList(getList(eventId), since =>
            fetchList(eventId, signal, since),
          ),
        );
      },
    });
  }

  return {
    getList,
    getQueryOptions,
    restoreList,

    /** Epoch milliseconds, corrected by the device's clock error at the latest synchronisation. */
    getServerTime: () => Date.now() + clockOffsetMs,

    /** Resolves to false when offline, after a failure, and after `RESPONSE_TIMEOUT_MS`. */
    async refreshList(eventId: string): Promise<boolean> {
      return (
        onlineManager.isOnline() &&
        waitForSuccess(
          queryClient.fetchQuery(getQueryOptions(eventId)),
          RESPONSE_TIMEOUT_MS,
        )
      );
    },

    /** Apply the attendees that a write returned, without waiting for the next delta. */
    async updateAttendees(
      eventId: string,
      attendees: CheckinAttendee[],
    ): Promise<void> {
      await restoreList(eventId);
      // A request in flight started from the old list, and would overwrite this change.
      const queryKey = getQueryKey(eventId);
      const wasFetching = queryClient.isFetching({ queryKey }) > 0;
      await queryClient.cancelQueries({ queryKey });
      const list = getList(eventId);
      if (list) {
        const items = mergeAttendees(list.items, attendees);
        queryClient.setQueryData(
          queryKey,
          storeList({ ...list, items, totalCount: items.length }),
        );
      }
      if (wasFetching) {
        queryClient.invalidateQueries({ queryKey });
      }
    },

    start({ storage }: SessionContext) {
      userStorage = storage;
      runExclusive(() =>
        removeAttendeeLists(storage, ({ event }) =>
          isCorrectionPeriodOver(event),
        ),
      );
      return () => {
        userStorage = undefined;
      };
    },
  };
}
