import { syncAttendeeList } from '@damla/common/checkin/attendeeList';
import { queryOptions } from '@tanstack/react-query';
import type { Params } from 'react-router';
import { type AttendeeList, getAttendeeList } from '../../api/generated';
import {
  getAttendeeListQueryKey,
  getManagedEventOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';

/** A refetch transfers only the changes. */
export function getAttendeesOptions(eventId: string) {
  const path = { event_id: eventId };
  return queryOptions({
    queryKey: getAttendeeListQueryKey({ path }),
    queryFn: ({ client, queryKey, signal }) =>
      syncAttendeeList(
        client.getQueryData<AttendeeList>(queryKey),
        async since =>
          (await getAttendeeList({ path, query: { since }, signal })).data,
      ),
  });
}

export function prefetchEvent({ eventId = '' }: Params): void {
  queryClient.prefetchQuery(
    getManagedEventOptions({ path: { event_id: eventId } }),
  );
  queryClient.prefetchQuery(getAttendeesOptions(eventId));
}
