import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { showToast } from '../../../components/showToast';
import { useRuntime } from '../../../runtimeContext';
import { getResultTone } from '../resultTone';

/** Return a function that checks an attendee in by hand. It queues like a scan, so it works offline. */
export function useManualCheckin(
  eventId: string,
): (attendee: CheckinAttendee) => Promise<void> {
  const { t } = useTranslation('staff');
  const { services, ticketScans } = useRuntime();

  return useCallback(
    async ({ ticketCode, displayName }) => {
      const result = await ticketScans.scanTicket(
        eventId,
        ticketCode,
        'manual',
      );
      const tone = getResultTone(result);
      services.haptics.vibrate(tone);
      showToast({
        tone,
        title: t(`results.${result.status}.title`),
        message: displayName,
      });
    },
    [eventId, services, t, ticketScans],
  );
}
