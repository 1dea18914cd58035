import { sortAttendees } from '@damla/common/checkin/attendeeFilters';
import { useLanguage } from '@damla/common/useLanguage';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useParams } from 'react-router';
import type { AttendeeList } from '../../../api/generated';
import { getAttendeesOptions } from '../eventQueries';

/** Query the sorted attendees of the URL's `:eventId`. */
export function useAttendeesQuery() {
  const { eventId = '' } = useParams();
  const language = useLanguage();

  return useQuery({
    ...getAttendeesOptions(eventId),
    select: useCallback(
      ({ items }: AttendeeList) => sortAttendees(items, language),
      [language],
    ),
  });
}
