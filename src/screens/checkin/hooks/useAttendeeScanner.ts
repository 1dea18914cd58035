import { parseTicketCode } from '@damla/common/checkin/parseTicketCode';
import { useRef, useState } from 'react';
import type { CheckinResult } from '../../../routes';
import { useRuntime } from '../../../runtimeContext';
import { isCheckedIn } from '../../../sync/checkin/scanStatus';
import type { ScannedCode } from '../../../sync/checkin/scanQueue';
import { readPayloadEventId } from '../readPayloadEventId';

/** The states in which the scanner stays open. */
export type ScannerNotice =
  'sending' | 'nonceReused' | 'ticket' | 'unrelatedCode';

export function useAttendeeScanner(
  expectedEventId: string | undefined,
  onResult: (result: CheckinResult) => void,
) {
  const { scanQueue, services } = useRuntime();
  const [notice, setNotice] = useState<ScannerNotice | null>(null);
  // The display rotates while a scan is being sent, and frames arrive between renders.
  const isSending = useRef(false);

  function keepScanning(reason: ScannerNotice) {
    isSending.current = false;
    services.haptics.vibrate('warning');
    setNotice(reason);
  }

  async function submitPayload(payload: string, method: ScannedCode['method']) {
    if (isSending.current) {
      return;
    }
    const eventId = readPayloadEventId(payload);
    if (!eventId) {
      keepScanning(parseTicketCode(payload) ? 'ticket' : 'unrelatedCode');
      return;
    }

    isSending.current = true;
    setNotice('sending');
    const code = { eventId, payload, method };
    const isOtherEvent =
      expectedEventId !== undefined && expectedEventId !== eventId;
    const result = isOtherEvent
      ? { ...code, status: 'other_event' }
      : await scanQueue.submitScan(code);
    if (result.status === 'nonce_reused') {
      keepScanning('nonceReused');
    } else {
      services.haptics.vibrate(isCheckedIn(result) ? 'success' : 'warning');
      onResult(result);
    }
  }

  return { notice, submitPayload };
}
