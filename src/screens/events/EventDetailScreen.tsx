import { useTranslation } from 'react-i18next';
import { useEvent } from '../../components/events/useEvent';
import { OpportunityLayout } from '../../components/opportunities/OpportunityLayout';
import type { ScreenProps } from '../../routes';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { EventActionBar } from './components/EventActionBar';
import { EventDetails } from './components/EventDetails';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events');
  const now = useCurrentTime();
  const eventQuery = useEvent(route.params.eventId);

  return (
    <OpportunityLayout
      itemType="event"
      query={eventQuery}
      background="page"
      getShareMessage={title => t('detail.shareMessage', { title })}
      renderFooter={event => <EventActionBar event={event} now={now} />}
    >
      {event => <EventDetails event={event} now={now} />}
    </OpportunityLayout>
  );
}
