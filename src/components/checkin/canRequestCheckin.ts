import type { EventResponse } from '../../api/generated';
import { isCorrectionPeriodOver } from '../../sync/checkin/scanStatus';

export function canRequestCheckin(event: EventResponse): boolean {
  const { registration } = event;
  return (
    registration?.status === 'registered' &&
    !registration.checkedInAt &&
    !registration.checkinRequestedAt &&
    event.status !== 'cancelled' &&
    Date.now() >= Date.parse(event.checkinOpensAt) &&
    !isCorrectionPeriodOver(event)
  );
}
