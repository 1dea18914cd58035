import type { EventResponse } from '../../api/generated';

/** What an event is to the signed-in user. */
export type EventState =
  | 'cancelled'
  | 'checkedIn'
  | 'ended'
  | 'registered'
  | 'waitlisted'
  | 'closed'
  | 'full'
  | 'open';

/** `now` is in epoch milliseconds. */
export function getEventState(event: EventResponse, now: number): EventState {
  const { status, registration } = event;
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (registration?.checkedInAt) {
    return 'checkedIn';
  }
  if (Date.parse(event.endAt) <= now) {
    return 'ended';
  }
  if (registration) {
    return registration.status === 'waitlisted' ? 'waitlisted' : 'registered';
  }
  if (status === 'closed') {
    return 'closed';
  }
  return event.freeSeatCount === 0 ? 'full' : 'open';
}

/** The server grants a check-in's points and certificate only while the organisation is verified. */
export function isAwardWithheld({
  registration,
  certificateId,
  organisation,
}: EventResponse): boolean {
  return (
    Boolean(registration?.checkedInAt) &&
    !certificateId &&
    !organisation.verified
  );
}
