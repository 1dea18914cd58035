import { getAvailableData } from '@damla/common/api/queryState';
import { useTranslation } from 'react-i18next';
import { CoverLayout } from '../../components/CoverLayout';
import { CoverArt } from '../../components/covers/CoverArt';
import { useEvent } from '../../components/events/useEvent';
import { SaveButton } from '../../components/opportunities/SaveButton';
import { QueryContent } from '../../components/QueryContent';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../routes';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { EventActionBar } from './components/EventActionBar';
import { EventDetails } from './components/EventDetails';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events');
  const now = useCurrentTime();
  const eventQuery = useEvent(route.params.eventId);
  const event = getAvailableData(eventQuery);

  return (
    <CoverLayout
      background="page"
      title={event?.title}
      cover={
        event && (
          <CoverArt
            variant="header"
            itemId={event.id}
            category={event.category}
            photoUrl={event.coverUrl}
          />
        )
      }
      actions={
        event && (
          <>
            <ShareButton
              variant="floating"
              title={event.title}
              message={t('detail.shareMessage', { title: event.title })}
              url={event.shareUrl}
            />
            <SaveButton itemType="event" item={event} />
          </>
        )
      }
      footer={event && <EventActionBar event={event} now={now} />}
      onRefresh={eventQuery.refetch}
    >
      <QueryContent query={eventQuery}>
        {data => <EventDetails event={data} now={now} />}
      </QueryContent>
    </CoverLayout>
  );
}
