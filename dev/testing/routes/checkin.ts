import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getById } from '../responses';
import { buildEvent, buildRegistration } from './events';

/** A payload with the shape of the server's, and no valid signature. */
export function buildPayload(eventId: string, nonce = 'first'): string {
  const claims = Buffer.from(JSON.stringify({ eventId, nonce, exp: 0 }));
  return `header.${claims.toString('base64url')}.signature`;
}

export function buildAttendee(
  index: number,
  overrides: Partial<Api.CheckinAttendee> = {},
): Api.CheckinAttendee {
  const digits = String(index).padStart(12, '0');
  return {
    id: `00000000-0000-4000-9000-${digits}`,
    displayName: `Attendee ${index}`,
    ticketCode: digits,
    status: 'registered',
    sequenceNumber: index,
    checkedInAt: null,
    method: null,
    checkinRequestedAt: null,
    ...overrides,
  };
}

export function buildAttendeeList(
  items: Api.CheckinAttendee[],
  event: Api.CheckinEvent = buildEvent(),
): Api.AttendeeList {
  return {
    event,
    items,
    totalCount: items.length,
    syncedAt: new Date().toISOString(),
  };
}

/** Accepts every scan and request, and records it in `event`. */
export function addAttendeeCheckinRoutes(
  server: InMemoryServer,
  event: Api.EventResponse,
): void {
  function updateRegistration(changes: Partial<Api.RegistrationSummary>) {
    const response = buildRegistration({ event, ...changes });
    event.registration = response.event.registration;
    return response;
  }

  server.on<Api.CheckInData, Api.CheckinResponse>(
    'POST',
    '/checkin',
    ({ body }) => {
      event.certificateId = '00000000-0000-4000-8000-000000000900';
      const changes = {
        checkedInAt: new Date().toISOString(),
        method: body.method,
      };
      return { ...updateRegistration(changes), awardedPoints: event.points };
    },
  );
  server.on<Api.RequestCheckinData, Api.RegistrationResponse>(
    'POST',
    '/checkin-requests',
    () => updateRegistration({ checkinRequestedAt: new Date().toISOString() }),
  );
}

/** Accepts the ticket of any of `attendees`, and records it in that object. */
export function addStaffCheckinRoutes(
  server: InMemoryServer,
  attendees: Api.CheckinAttendee[],
  event?: Api.CheckinEvent,
): void {
  server.on<Api.GetAttendeeListData, Api.AttendeeList>(
    'GET',
    '/events/{event_id}/attendees',
    () => buildAttendeeList(attendees, event),
  );
  server.on<Api.UploadTicketScansData, Api.TicketScanResultList>(
    'POST',
    '/events/{event_id}/ticket-scans',
    ({ body }) => ({
      items: body.scans.map(({ ticketCode, scannedAt, method }) => {
        const attendee = attendees.find(item => item.ticketCode === ticketCode);
        const changes = {
          checkedInAt: scannedAt,
          method,
          checkinRequestedAt: null,
        };
        return attendee
          ? {
              ticketCode,
              status: 'checked_in',
              attendee: Object.assign(attendee, changes),
            }
          : { ticketCode, status: 'unknown_ticket', attendee: null };
      }),
    }),
  );
  server.on<Api.UndoCheckinData, Api.CheckinAttendee>(
    'DELETE',
    '/events/{event_id}/attendees/{registration_id}/checkin',
    ({ path }) =>
      Object.assign(getById(attendees, path.registration_id), {
        checkedInAt: null,
        method: null,
      }),
  );
}
