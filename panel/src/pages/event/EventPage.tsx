import { SimpleGrid } from '@mantine/core';
import { useForceUpdate, useInterval } from '@mantine/hooks';
import { EventAnnouncementHistory } from '../../components/announcements/AnnouncementHistory';
import { DescriptionCard } from '../../components/opportunities/DescriptionCard';
import { DetailsCard } from '../../components/opportunities/DetailsCard';
import { useEventQuery } from '../../components/opportunities/useOpportunityQueries';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { ArrivalsCard } from './ArrivalsCard';
import { AttendeeCard } from './attendees/AttendeeCard';
import { useAttendeesQuery } from './attendees/useAttendeesQuery';
import { CodeCard } from './code/CodeCard';
import { PosterCard } from './code/PosterCard';
import { EventHeader } from './EventHeader';
import { EventStatistics } from './EventStatistics';
import { StaffCard } from './staff/StaffCard';

const PHASE_CHECK_INTERVAL_MS = 15_000;

export function EventPage() {
  const eventQuery = useEventQuery();
  const attendeesQuery = useAttendeesQuery();
  // No message announces that check-in has opened or closed.
  useInterval(useForceUpdate(), PHASE_CHECK_INTERVAL_MS, { autoInvoke: true });

  return (
    <QueryContent query={eventQuery}>
      {event => (
        <>
          <EventHeader event={event} attendees={attendeesQuery.data} />
          <EventStatistics event={event} />
          <SplitLayout
            aside={
              <>
                <CodeCard event={event} />
                {attendeesQuery.data && (
                  <ArrivalsCard
                    attendees={attendeesQuery.data}
                    timeZone={event.timeZone}
                  />
                )}
              </>
            }
          >
            <AttendeeCard event={event} query={attendeesQuery} />
          </SplitLayout>
          <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
            <StaffCard eventId={event.id} />
            <PosterCard event={event} />
            <DetailsCard opportunity={event} />
            <DescriptionCard opportunity={event} />
          </SimpleGrid>
          <EventAnnouncementHistory eventId={event.id} />
        </>
      )}
    </QueryContent>
  );
}
