import { filterAttendees } from '@damla/common/checkin/attendeeFilters';
import { modals } from '@mantine/modals';
import { Printer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { DialogTitle } from '../../../components/DialogTitle';
import { GuardedButton } from '../../../components/GuardedButton';
import { NameBadgeDownload } from './NameBadgeDownload';

export function NameBadgeButton({
  eventId,
  attendees,
}: {
  eventId: string;
  /** Undefined until the list has loaded. */
  attendees?: CheckinAttendee[];
}) {
  const { t } = useTranslation('eventDay');
  const ticketHolders = filterAttendees(attendees ?? [], 'registered');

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
    <GuardedButton
      variant="default"
      leftSection={<Printer />}
      disabledReason={
        ticketHolders.length === 0 &&
        t(attendees ? 'badges.needsTickets' : 'badges.needsList')
      }
      onClick={openDialog}
    >
      {t('badges.title')}
    </GuardedButton>
  );
}
