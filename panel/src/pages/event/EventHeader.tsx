import { useLanguage } from '@damla/common/useLanguage';
import { Button } from '@mantine/core';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type CheckinAttendee,
  exportAttendees,
  type ManagedEventResponse,
} from '../../api/generated';
import { AnnouncementButton } from '../../components/announcements/AnnouncementButton';
import { OpportunityHeader } from '../../components/opportunities/OpportunityHeader';
import { useDownload } from '../../files/useDownload';
import { NameBadgeButton } from './badges/NameBadgeButton';

interface EventHeaderProps {
  event: ManagedEventResponse;
  attendees: CheckinAttendee[];
}

export function EventHeader({ event, attendees }: EventHeaderProps) {
  const { t } = useTranslation('eventDay');
  const language = useLanguage();
  const download = useDownload();

  function downloadCsv(): void {
    download.mutate({
      fileName: 'attendees.csv',
      sendRequest: options =>
        exportAttendees({
          ...options,
          path: { event_id: event.id },
          query: { language },
        }),
    });
  }

  return (
    <OpportunityHeader
      opportunity={event}
      hasEditButton={false}
      actions={
        <>
          <NameBadgeButton eventId={event.id} attendees={attendees} />
          <Button
            variant="default"
            leftSection={<Download />}
            loading={download.isPending}
            onClick={downloadCsv}
          >
            {t('export')}
          </Button>
          <AnnouncementButton opportunity={event} />
        </>
      }
    />
  );
}
