import { parseTicketCode } from '@damla/common/checkin/parseTicketCode';
import {
  type CheckinAttendee,
  type TicketScanStatus,
  undoCheckin,
  uploadTicketScans,
} from '../../api/generated';
import type { AttendeeLists } from './attendeeLists';
import { isCheckedIn } from './scanStatus';
import {
  applyPendingScans,
  getPendingScans,
  predictScanStatus,
  type QueuedTicketScan,
  queuedTicketScanSchema,
} from './ticketRules';
import {
  createUploadQueue,
  getRefusalCode,
  type UploadQueue,
} from './uploadQueue';

/** Small enough to finish within the request timeout on a weak signal. */
const UPLOAD_BATCH_SIZE = 50;

export interface TicketResult {
  /** `unverified`: absent from a list that could not be updated, and queued for the server to decide. */
  status: TicketScanStatus | 'not_a_ticket' | 'unverified';
  attendee?: CheckinAttendee;
}

/** The tickets that this staff member scanned. A refused upload stays until it is dismissed. */
export interface TicketScans extends UploadQueue<QueuedTicketScan> {
  /** Awaits the network only for a ticket that the stored list does not admit. */
  scanTicket(
    eventId: string,
    text: string,
    method: QueuedTicketScan['method'],
  ): Promise<TicketResult>;
  /** Works offline for a scan that has not been uploaded yet. */
  undoCheckin(eventId: string, attendee: CheckinAttendee): Promise<void>;
  dismissRefusedScans(eventId: string): void;
}

/** Return the server's status for each of `scans`, and apply its attendees to the stored list. */
async function sendScans(
  lists: AttendeeLists,
  eventId: string,
  scans: QueuedTicketScan[],
): Promise<string[]> {
  const body = {
    scans: scans.map(({ ticketCode, scannedAt, method }) => ({
      ticketCode,
      scannedAt,
      method,
    })),
  };
  try {
    const { data } = await uploadTicketScans({
      path: { event_id: eventId },
      body,
    });
    await lists.updateAttendees(
      eventId,
      data.items.flatMap(result => result.attendee ?? []),
    );
    return data.items.map(result => result.status);
  } catch (error) {
    const code = getRefusalCode(error);
    return scans.map(() => code);
  }
}

export function createTicketScans(lists: AttendeeLists): TicketScans {
  const queue = createUploadQueue({
    storageKey: 'ticketScans',
    itemSchema: queuedTicketScanSchema,
    async uploadNext(store) {
      const { items: scans } = store.getState();
      const eventId = scans.find(scan => scan.status === 'pending')?.eventId;
      if (!eventId) {
        return false;
      }
      const batch = getPendingScans(scans, eventId).slice(0, UPLOAD_BATCH_SIZE);
      const statuses = await sendScans(lists, eventId, batch);
      store.setState(({ items }) => ({
        items: items
          .map(scan =>
            batch.includes(scan)
              ? { ...scan, status: statuses[batch.indexOf(scan)] }
              : scan,
          )
          .filter(scan => !isCheckedIn(scan)),
      }));
      return true;
    },
  });

  function removeScans(
    shouldRemove: (scan: QueuedTicketScan) => boolean,
  ): void {
    queue.store.setState(({ items }) => ({
      items: items.filter(scan => !shouldRemove(scan)),
    }));
  }

  function evaluateScan(scan: QueuedTicketScan): TicketResult {
    const { eventId, ticketCode } = scan;
    const list = lists.getList(eventId);
    const listedAttendee = list?.items.find(
      item => item.ticketCode === ticketCode,
    );
    if (!list || !listedAttendee) {
      return { status: 'unknown_ticket' };
    }
    const [attendee] = applyPendingScans(
      [listedAttendee],
      getPendingScans(queue.store.getState().items, eventId),
    );
    return { status: predictScanStatus(list.event, attendee, scan), attendee };
  }

  return {
    ...queue,

    async scanTicket(eventId, text, method) {
      const ticketCode = parseTicketCode(text);
      if (!ticketCode) {
        return { status: 'not_a_ticket' };
      }
      const scannedAt = new Date(lists.getServerTime()).toISOString();
      const scan = {
        eventId,
        ticketCode,
        method,
        scannedAt,
        status: 'pending',
      };
      let result = evaluateScan(scan);
      if (
        result.status === 'unknown_ticket' ||
        result.status === 'not_registered'
      ) {
        // The attendee may have registered at the door, or left the waitlist.
        const isRefreshed = await lists.refreshList(eventId);
        result = evaluateScan(scan);
        if (!isRefreshed && result.status === 'unknown_ticket') {
          result = { status: 'unverified' };
        }
      }

      if (result.status === 'checked_in' || result.status === 'unverified') {
        queue.store.setState(({ items }) => ({
          items: [
            ...items.filter(
              item =>
                item.eventId !== eventId || item.ticketCode !== ticketCode,
            ),
            scan,
          ],
        }));
        queue.flush();
      }
      return result;
    },

    async undoCheckin(eventId, { id, ticketCode }) {
      // An upload in progress may contain the scan.
      await queue.flush();
      removeScans(
        scan => scan.eventId === eventId && scan.ticketCode === ticketCode,
      );
      if (
        lists.getList(eventId)?.items.find(item => item.id === id)?.checkedInAt
      ) {
        const { data } = await undoCheckin({
          path: { event_id: eventId, registration_id: id },
        });
        await lists.updateAttendees(eventId, [data]);
      }
    },

    dismissRefusedScans: eventId =>
      removeScans(
        scan => scan.eventId === eventId && scan.status !== 'pending',
      ),
  };
}
