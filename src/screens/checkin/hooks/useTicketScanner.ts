import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../../runtimeContext';
import type { QueuedTicketScan } from '../../../sync/checkin/ticketRules';
import type { TicketResult } from '../../../sync/checkin/ticketScans';
import { getResultTone } from '../resultTone';

export function useTicketScanner(eventId: string) {
  const { t } = useTranslation('staff');
  const { services, ticketScans } = useRuntime();
  const [result, setResult] = useState<TicketResult | null>(null);
  const scanCount = useRef(0);
  const clearResult = useCallback(() => setResult(null), []);

  // The attendee list can undo the displayed check-in while it covers the scanner.
  useFocusEffect(clearResult);

  async function scanTicket(text: string, method: QueuedTicketScan['method']) {
    const scanNumber = ++scanCount.current;
    // The previous person's result must not be mistaken for this ticket's.
    clearResult();
    const newResult = await ticketScans.scanTicket(eventId, text, method);
    if (scanNumber === scanCount.current) {
      setResult(newResult);
      services.haptics.vibrate(getResultTone(newResult));
      AccessibilityInfo.announceForAccessibility(
        `${t(`results.${newResult.status}.title`)} ${newResult.attendee?.displayName ?? ''}`,
      );
    }
  }

  return { result, scanTicket, clearResult };
}
