import { useDeferredValue } from 'react';
import type { ManagedEventResponse } from '../../api/generated';
import { EventAnnouncementHistory } from '../../components/announcements/AnnouncementHistory';
import { CardRow } from '../../components/CardRow';
import { DescriptionCard } from '../../components/opportunities/DescriptionCard';
import { DetailsCard } from '../../components/opportunities/DetailsCard';
import { isOver } from '../../components/opportunities/opportunity';
import { PosterCard } from './code/PosterCard';
import { StaffCard } from './staff/StaffCard';

/** The cards below the attendees. They render in a later frame, so that the attendees appear sooner. */
export function EventCards({ event }: { event: ManagedEventResponse }) {
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) {
    return null;
  }

  return (
    <>
      <CardRow>
        <StaffCard eventId={event.id} />
        {!isOver(event) && <PosterCard event={event} />}
      </CardRow>
      <CardRow>
        <DetailsCard opportunity={event} />
        <DescriptionCard opportunity={event} />
      </CardRow>
      <EventAnnouncementHistory eventId={event.id} />
    </>
  );
}
