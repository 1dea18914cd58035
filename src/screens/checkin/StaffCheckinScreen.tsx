import { getAvailableData } from '@damla/common/api/queryState';
import { filterAttendees } from '@damla/common/checkin/attendeeFilters';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { GroupedCard } from '../../components/GroupedCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { ThemedText } from '../../components/ThemedText';
import type { ScreenProps } from '../../routes';
import { ArrivalsChart } from './components/ArrivalsChart';
import { AttendeeListFallback } from './components/AttendeeListFallback';
import { CheckinRequestRow } from './components/CheckinRequestRow';
import { CheckinSummary } from './components/CheckinSummary';
import { RefusedScans } from './components/RefusedScans';
import { StaffTools } from './components/StaffTools';
import { useAttendeeList } from './hooks/useAttendeeList';

export function StaffCheckinScreen({
  route,
  navigation,
}: ScreenProps<'StaffCheckin'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('staff');
  const { query, attendees, pendingScanCount } = useAttendeeList(eventId);

  const event = getAvailableData(query)?.event;
  if (!event) {
    return <AttendeeListFallback title={t('title')} query={query} />;
  }

  const requesters = filterAttendees(attendees, 'requested');
  return (
    <ScreenLayout
      title={t('title')}
      isScrollable
      onRefresh={query.refetch}
      footer={
        <ActionButton
          label={t('scanner.title')}
          icon={ScanLine}
          onPress={() => navigation.navigate('TicketScanner', { eventId })}
        />
      }
    >
      <StaleDataBanner query={query} />
      <CheckinSummary
        event={event}
        attendees={attendees}
        pendingScanCount={pendingScanCount}
      />
      <RefusedScans eventId={eventId} attendees={attendees} />
      {requesters.length > 0 && (
        <>
          <SectionHeader title={t('requests.title')} />
          <GroupedCard>
            {requesters.map(attendee => (
              <CheckinRequestRow
                key={attendee.id}
                eventId={eventId}
                attendee={attendee}
              />
            ))}
          </GroupedCard>
        </>
      )}
      <StaffTools eventId={eventId} />
      <ArrivalsChart attendees={attendees} timeZone={event.timeZone} />
      <ThemedText variant="caption" color="caption" isCentered>
        {t('offlineNote')}
      </ThemedText>
    </ScreenLayout>
  );
}
