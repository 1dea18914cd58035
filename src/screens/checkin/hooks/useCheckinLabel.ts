import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';

/** `09:41 · QR`, or undefined unless `attendee` is checked in. */
export function useCheckinLabel(
  attendee: CheckinAttendee | undefined,
  timeZone: string,
): string | undefined {
  const { t } = useTranslation('common');
  const { formatTimeOfDay } = useFormatters();

  return attendee?.checkedInAt && attendee.method
    ? `${formatTimeOfDay(attendee.checkedInAt, timeZone)} · ${t(`checkinMethods.${attendee.method}`)}`
    : undefined;
}
