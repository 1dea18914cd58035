import { getAvailableData } from '@damla/common/api/queryState';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../api/generated';
import type { ScreenProps } from '../../routes';
import { AttendeeListFallback } from './components/AttendeeListFallback';
import { ButtonRow } from './components/ButtonRow';
import { ScannerLayout } from './components/ScannerLayout';
import { ScanProgress } from './components/ScanProgress';
import { TicketCodeSheet } from './components/TicketCodeSheet';
import { TicketResultCard } from './components/TicketResultCard';
import { UndoDialog } from './components/UndoDialog';
import { useAttendeeList } from './hooks/useAttendeeList';
import { useTicketScanner } from './hooks/useTicketScanner';
import { useWakeLock } from './hooks/useWakeLock';
import { getResultTone } from './resultTone';

export function TicketScannerScreen({
  route,
  navigation,
}: ScreenProps<'TicketScanner'>) {
  const { eventId } = route.params;
  const { t } = useTranslation(['staff', 'checkin']);
  const { query, attendees, pendingScanCount } = useAttendeeList(eventId);
  const { result, scanTicket, clearResult } = useTicketScanner(eventId);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const [attendeeToUndo, setAttendeeToUndo] = useState<CheckinAttendee | null>(
    null,
  );
  useWakeLock();

  const event = getAvailableData(query)?.event;
  if (!event) {
    return <AttendeeListFallback title={t('scanner.title')} query={query} />;
  }

  return (
    <>
      <ScannerLayout
        title={t('scanner.title')}
        instructions={t('scanner.instructions')}
        result={
          result && (
            <TicketResultCard
              result={result}
              timeZone={event.timeZone}
              onUndo={setAttendeeToUndo}
            />
          )
        }
        resultTone={result ? getResultTone(result) : undefined}
        isPaused={isCodeSheetOpen || attendeeToUndo !== null}
        onScan={text => scanTicket(text, 'ticket')}
        footer={
          <>
            <ScanProgress
              attendees={attendees}
              pendingScanCount={pendingScanCount}
            />
            <ButtonRow
              buttons={[
                {
                  label: t('scanner.search'),
                  icon: Search,
                  onPress: () =>
                    navigation.navigate('AttendeeList', {
                      eventId,
                      isSearching: true,
                    }),
                },
                {
                  label: t('checkin:ticketCode.open'),
                  icon: Keyboard,
                  onPress: () => setIsCodeSheetOpen(true),
                },
              ]}
            />
          </>
        }
      />
      <TicketCodeSheet
        isOpen={isCodeSheetOpen}
        message={t('scanner.codeMessage')}
        submitLabel={t('attendees.checkIn')}
        onSubmit={ticketCode => scanTicket(ticketCode, 'manual')}
        onClose={() => setIsCodeSheetOpen(false)}
      />
      {attendeeToUndo && (
        <UndoDialog
          eventId={eventId}
          attendee={attendeeToUndo}
          onUndone={clearResult}
          onClose={() => setAttendeeToUndo(null)}
        />
      )}
    </>
  );
}
