import { useTranslation } from 'react-i18next';
import type { EventResponse, RegistrationSummary } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentTime } from '../../utils/useCurrentTime';

const COUNTDOWN_DURATION_MS = 12 * 3_600_000;

/** The time that matters most to a ticket's holder at this moment. */
export function useTicketTiming(
  { startAt, endAt, timeZone }: EventResponse,
  { checkedInAt }: RegistrationSummary,
): { label: string; value: string } {
  const { t } = useTranslation('events');
  const { formatCalendarDate, formatRelativeTime, formatTimeOfDay } =
    useFormatters();
  const now = useCurrentTime();
  const msUntilStart = Date.parse(startAt) - now;

  if (checkedInAt) {
    return {
      label: t('states.checkedIn'),
      value: formatTimeOfDay(checkedInAt, timeZone),
    };
  }
  if (msUntilStart <= 0) {
    return { label: t('ticket.ends'), value: formatRelativeTime(endAt, now) };
  }
  if (msUntilStart <= COUNTDOWN_DURATION_MS) {
    return {
      label: t('ticket.starts'),
      value: formatRelativeTime(startAt, now),
    };
  }
  return {
    label: formatCalendarDate(startAt, timeZone),
    value: formatTimeOfDay(startAt, timeZone),
  };
}
