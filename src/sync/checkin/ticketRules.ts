import { z } from 'zod';
import type {
  CheckinAttendee,
  CheckinEvent,
  TicketScanStatus,
} from '../../api/generated';
import { isCorrectionPeriodOver } from './scanStatus';

export const queuedTicketScanSchema = z.object({
  eventId: z.string(),
  ticketCode: z.string(),
  scannedAt: z.string(),
  method: z.enum(['ticket', 'manual']),
  /** `pending`, or the code with which the server refused the upload. */
  status: z.string(),
});

export type QueuedTicketScan = z.infer<typeof queuedTicketScanSchema>;

export function getPendingScans(
  scans: readonly QueuedTicketScan[],
  eventId: string,
): QueuedTicketScan[] {
  return scans.filter(
    scan => scan.eventId === eventId && scan.status === 'pending',
  );
}

/** Return `attendees` as they will be once `pendingScans` are uploaded. */
export function applyPendingScans(
  attendees: readonly CheckinAttendee[],
  pendingScans: readonly QueuedTicketScan[],
): CheckinAttendee[] {
  const scansByCode = new Map(
    pendingScans.map(scan => [scan.ticketCode, scan]),
  );
  return attendees.map(attendee => {
    const scan = scansByCode.get(attendee.ticketCode);
    return scan && attendee.status === 'registered' && !attendee.checkedInAt
      ? {
          ...attendee,
          checkedInAt: scan.scannedAt,
          method: scan.method,
          checkinRequestedAt: null,
        }
      : attendee;
  });
}

/** Predict the server's answer from the stored list, so that a scan needs no signal. */
export function predictScanStatus(
  event: CheckinEvent,
  attendee: CheckinAttendee,
  scan: QueuedTicketScan,
): TicketScanStatus {
  if (attendee.status !== 'registered') {
    return 'not_registered';
  }
  if (attendee.checkedInAt) {
    return 'already_checked_in';
  }
  if (event.status === 'cancelled') {
    return 'event_cancelled';
  }
  const time = Date.parse(scan.scannedAt);
  const isTooEarly = time < Date.parse(event.checkinOpensAt);
  const isTooLate =
    scan.method === 'ticket'
      ? time > Date.parse(event.endAt)
      : isCorrectionPeriodOver(event, time);
  return isTooEarly || isTooLate ? 'outside_checkin_window' : 'checked_in';
}
