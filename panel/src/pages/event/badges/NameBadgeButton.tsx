import { filterAttendees } from '@damla/common/checkin/attendeeFilters';
import { Button } from '@mantine/core';
import { modals } from '@mantine/modals';
import { Printer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { DialogTitle } from '../../../components/DialogTitle';
import { NameBadgeDownload } from './NameBadgeDownload';

export function NameBadgeButton({
  eventId,
  attendees,
}: {
  eventId: string;
  attendees: CheckinAttendee[];
}) {
  const { t } = useTranslation('eventDay');
  const ticketHolders = filterAttendees(attendees, 'registered');

  // The dialog keeps the list that it opened with, so a new registration shifts no file's range.
  function openDialog(): void {
    modals.open({
      title: <DialogTitle icon={Printer}>{t('badges.title')}</DialogTitle>,
      withCloseButton: false,
      closeOnClickOutside: false,
      children: (
        <NameBadgeDownload
          eventId={eventId}
          attendees={ticketHolders}
          onClose={() => modals.closeAll()}
        />
      ),
    });
  }

  return (
    <Button
      variant="default"
      leftSection={<Printer />}
      disabled={ticketHolders.length === 0}
      onClick={openDialog}
    >
      {t('badges.title')}
    </Button>
  );
}
