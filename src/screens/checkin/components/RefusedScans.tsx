import { formatTicketCode } from '@damla/common/ticketCodes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CheckinAttendee } from '../../../api/generated';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRuntime } from '../../../runtimeContext';

interface RefusedScansProps {
  eventId: string;
  attendees: CheckinAttendee[];
}

/** The scans that this phone accepted or saved, and that the server later refused. */
export function RefusedScans({ eventId, attendees }: RefusedScansProps) {
  const { t } = useTranslation(['staff', 'common']);
  const { formatLeftToRight } = useFormatters();
  const { ticketScans } = useRuntime();
  const refusedScans = useStore(ticketScans.store).items.filter(
    scan => scan.eventId === eventId && scan.status !== 'pending',
  );
  if (refusedScans.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('refusedScans.title')}
        action={{
          label: t('refusedScans.dismiss'),
          onPress: () => ticketScans.dismissRefusedScans(eventId),
        }}
      />
      <GroupedCard>
        {refusedScans.map(({ ticketCode, status }) => (
          <ListRow
            key={ticketCode}
            icon={CircleAlert}
            tone="danger"
            title={
              attendees.find(attendee => attendee.ticketCode === ticketCode)
                ?.displayName ?? formatLeftToRight(formatTicketCode(ticketCode))
            }
            subtitle={t(
              [`results.${status}.title`, `common:errors.${status}`],
              { defaultValue: t('common:errors.unknown') },
            )}
          />
        ))}
      </GroupedCard>
    </>
  );
}
