import { useLanguage } from '@damla/common/useLanguage';
import { useTranslation } from 'react-i18next';
import {
  type CheckinAttendee,
  exportAttendees,
  type ManagedEventResponse,
} from '../../api/generated';
import { AnnouncementButton } from '../../components/announcements/AnnouncementButton';
import { OpportunityHeader } from '../../components/opportunities/OpportunityHeader';
import { DownloadButton } from '../../files/DownloadButton';
import { NameBadgeButton } from './badges/NameBadgeButton';

interface EventHeaderProps {
  event: ManagedEventResponse;
  attendees?: CheckinAttendee[];
}

export function EventHeader({ event, attendees }: EventHeaderProps) {
  const { t } = useTranslation('eventDay');
  const language = useLanguage();
  const path = { event_id: event.id };

  return (
    <OpportunityHeader opportunity={event}>
      <NameBadgeButton eventId={event.id} attendees={attendees} />
      <DownloadButton
        label={t('export')}
        fileName="attendees.csv"
        sendRequest={options =>
          exportAttendees({ ...options, path, query: { language } })
        }
      />
      <AnnouncementButton opportunity={event} />
    </OpportunityHeader>
  );
}
