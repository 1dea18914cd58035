import type { Formatters } from '@damla/common/formatters';
import { toIsoDate } from '@damla/common/timeZones';
import type { ListingSummary } from '../../api/generated';

/** `Sat 16 Jan · 10:00 – 13:00`, or both dates with their times if they differ. */
export function formatSchedule(
  {
    startAt,
    endAt,
    timeZone,
  }: Pick<ListingSummary, 'startAt' | 'endAt' | 'timeZone'>,
  { formatCalendarDate, formatDateTime, formatTimeRange }: Formatters,
): string {
  return toIsoDate(startAt, timeZone) === toIsoDate(endAt, timeZone)
    ? `${formatCalendarDate(startAt, timeZone)} · ${formatTimeRange(startAt, endAt, timeZone)}`
    : `${formatDateTime(startAt, timeZone)} – ${formatDateTime(endAt, timeZone)}`;
}
