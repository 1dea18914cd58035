import Keyboard from 'lucide-react-native/icons/keyboard';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckinRequest } from '../../components/checkin/useCheckinRequest';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useReplaceScreen } from '../../components/useReplaceScreen';
import type { CheckinResult, ScreenProps } from '../../routes';
import { ButtonRow } from './components/ButtonRow';
import { NfcSheet } from './components/NfcSheet';
import { ScannerLayout } from './components/ScannerLayout';
import { TicketCodeSheet } from './components/TicketCodeSheet';
import { useAttendeeScanner } from './hooks/useAttendeeScanner';
import { useNfc } from './hooks/useNfc';
import { useOwnTicketCode } from './hooks/useOwnTicketCode';

export function CheckinScreen({ route }: ScreenProps<'Checkin'>) {
  const { t } = useTranslation('checkin');
  const replaceScreen = useReplaceScreen();
  const nfc = useNfc();
  const ownTicketCode = useOwnTicketCode(route.params.eventId);
  const checkinRequest = useCheckinRequest({ isErrorHandled: true });
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const { notice, submitPayload } = useAttendeeScanner(
    route.params.eventId,
    showResult,
  );
  const noticeTone = notice === 'sending' ? 'brand' : 'warning';
  const noticeTitle = notice ? t(`notices.${notice}.title`) : undefined;
  useAnnouncement(noticeTitle);

  function showResult(result: CheckinResult) {
    replaceScreen('CheckinResult', result);
  }

  async function readTag() {
    const payload = await nfc.requestTag((service, prompt) =>
      service.readText(prompt),
    );
    if (payload !== null) {
      await submitPayload(payload, 'nfc');
    }
  }

  async function requestConfirmation(ticketCode: string) {
    const { eventId } = await checkinRequest.mutateAsync({
      body: { ticketCode },
    });
    showResult({ eventId, status: 'requested' });
  }

  return (
    <>
      <ScannerLayout
        title={t('scanner.title')}
        instructions={t('scanner.instructions')}
        result={
          notice && (
            <NoticeBanner
              tone={noticeTone}
              title={noticeTitle}
              message={t(`notices.${notice}.message`)}
            />
          )
        }
        resultTone={notice ? noticeTone : undefined}
        isPaused={isCodeSheetOpen || nfc.isOpen}
        onScan={payload => submitPayload(payload, 'qr')}
        footer={
          <ButtonRow
            buttons={[
              nfc.isSupported && {
                label: t('scanner.useNfc'),
                icon: Nfc,
                onPress: readTag,
              },
              {
                label: t('ticketCode.open'),
                icon: Keyboard,
                onPress: () => setIsCodeSheetOpen(true),
              },
            ]}
          />
        }
      />
      <NfcSheet {...nfc} />
      <TicketCodeSheet
        isOpen={isCodeSheetOpen}
        initialCode={ownTicketCode}
        message={t('scanner.codeMessage')}
        submitLabel={t('request.action')}
        requiresNetwork
        onSubmit={requestConfirmation}
        onClose={() => setIsCodeSheetOpen(false)}
      />
    </>
  );
}
