import { useForceUpdate, useInterval } from '@mantine/hooks';
import { useEventQuery } from '../../components/opportunities/useOpportunityQueries';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { ArrivalsCard } from './ArrivalsCard';
import { AttendeeCard } from './attendees/AttendeeCard';
import { useAttendeesQuery } from './attendees/useAttendeesQuery';
import { CodeCard } from './code/CodeCard';
import { EventCards } from './EventCards';
import { EventHeader } from './EventHeader';
import { EventStatistics } from './EventStatistics';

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
          <EventCards event={event} />
        </>
      )}
    </QueryContent>
  );
}
