import { sortAttendees } from '@damla/common/checkin/attendeeFilters';
import { syncAttendeeList } from '@damla/common/checkin/attendeeList';
import { useLanguage } from '@damla/common/useLanguage';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useParams } from 'react-router';
import { type AttendeeList, getAttendeeList } from '../../../api/generated';
import { getAttendeeListQueryKey } from '../../../api/generated/@tanstack/react-query.gen';

/** Query the sorted attendees of the URL's `:eventId`. A refetch transfers only the changes. */
export function useAttendeesQuery() {
  const { eventId = '' } = useParams();
  const language = useLanguage();
  const path = { event_id: eventId };

  return useQuery({
    queryKey: getAttendeeListQueryKey({ path }),
    queryFn: ({ client, queryKey, signal }) =>
      syncAttendeeList(
        client.getQueryData<AttendeeList>(queryKey),
        async since =>
          (await getAttendeeList({ path, query: { since }, signal })).data,
      ),
    select: useCallback(
      ({ items }: AttendeeList) => sortAttendees(items, language),
      [language],
    ),
  });
}
