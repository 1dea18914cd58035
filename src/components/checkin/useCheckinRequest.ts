import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  getEventQueryKey,
  requestCheckinMutation,
} from '../../api/generated/@tanstack/react-query.gen';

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
