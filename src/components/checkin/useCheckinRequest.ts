import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { EventResponse } from '../../api/generated';
import {
  getEventQueryKey,
  requestCheckinMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { isCorrectionPeriodOver } from '../../sync/checkin/scanStatus';

/** Ask the event's staff to confirm the user's presence. */
export function useCheckinRequest({ isErrorHandled = false } = {}) {
  const queryClient = useQueryClient();

  return useMutation({
    ...requestCheckinMutation(),
    meta: { invalidates: ['events', 'registrations'], isErrorHandled },
    onSuccess: ({ event }) =>
      queryClient.setQueryData(
        getEventQueryKey({ path: { event_id: event.id } }),
        event,
      ),
  });
}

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
