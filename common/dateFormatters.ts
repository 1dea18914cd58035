import type { TFunction } from 'i18next';
import moment from 'moment';
import type { Language } from './languages';
import { toAsciiDigits } from './numbers';
import {
  formatUtcOffset,
  getUtcOffset,
  type Instant,
  toIsoDate,
  toZonedMoment,
} from './timeZones';

/**
 * In English: short `Sat 16 Jan`, long `Saturday 16 January`, full
 * `16 January 2027`, dayMonth `16 Jan`, weekday `Sat`, month `January`,
 * day `16`, shortMonth `Jan`, monthYear `January 2027`.
 */
export type DateStyle =
  | 'short'
  | 'long'
  | 'full'
  | 'dayMonth'
  | 'weekday'
  | 'month'
  | 'day'
  | 'shortMonth'
  | 'monthYear';

interface Schedule {
  startAt: Instant;
  endAt: Instant;
  timeZone: string;
}

/**
 * Every `timeZone` parameter is a city's IANA zone and defaults to the device's.
 * Pass `UTC` with a plain `YYYY-MM-DD` date.
 */
export function createDateFormatters(
  t: TFunction<'common'>,
  language: Language,
  deviceTimeZone: string,
) {
  function formatPattern(
    instant: Instant,
    timeZone: string,
    style: DateStyle | 'time',
  ): string {
    const zonedTime = toZonedMoment(instant, timeZone).locale(language);
    return toAsciiDigits(zonedTime.format(t(`datePatterns.${style}`)));
  }

  function appendZoneName(
    text: string,
    instant: Instant,
    timeZone: string,
  ): string {
    const offset = getUtcOffset(instant, timeZone);
    return offset === getUtcOffset(instant, deviceTimeZone)
      ? text
      : `${text} (${formatUtcOffset(offset)})`;
  }

  function joinDateAndTime(instant: Instant, timeZone: string): string {
    return t('dateAndTime', {
      date: formatPattern(instant, timeZone, 'short'),
      time: formatPattern(instant, timeZone, 'time'),
    });
  }

  function formatCalendarDate(
    instant: Instant,
    timeZone = deviceTimeZone,
    style: DateStyle = 'short',
  ): string {
    return formatPattern(instant, timeZone, style);
  }

  /** `18:00`, or `18:00 (GMT+3)` when the device's clock shows another time. */
  function formatTimeOfDay(
    instant: Instant,
    timeZone = deviceTimeZone,
  ): string {
    return appendZoneName(
      formatPattern(instant, timeZone, 'time'),
      instant,
      timeZone,
    );
  }

  /** `Sat 16 Jan, 09:30`, with the zone named as in `formatTimeOfDay`. */
  function formatDateTime(instant: Instant, timeZone = deviceTimeZone): string {
    return appendZoneName(
      joinDateAndTime(instant, timeZone),
      instant,
      timeZone,
    );
  }

  /** One date when `start` and `end` share a calendar day, otherwise both. */
  function formatDateRange(
    start: Instant,
    end: Instant,
    timeZone = deviceTimeZone,
    style: DateStyle = isSameDay(start, end, timeZone) ? 'long' : 'short',
  ): string {
    const instants = isSameDay(start, end, timeZone) ? [start] : [start, end];
    return instants
      .map(instant => formatPattern(instant, timeZone, style))
      .join(' – ');
  }

  /** `09:30 – 13:30`, with the zone named as in `formatTimeOfDay`. */
  function formatTimeRange(
    start: Instant,
    end: Instant,
    timeZone = deviceTimeZone,
  ): string {
    return `${formatPattern(start, timeZone, 'time')} – ${formatTimeOfDay(end, timeZone)}`;
  }

  /** `Sat 16 Jan, 10:00 – 13:00`, or each date with its time if they differ. */
  function formatSchedule({ startAt, endAt, timeZone }: Schedule): string {
    const formatEnd = isSameDay(startAt, endAt, timeZone)
      ? formatTimeOfDay
      : formatDateTime;
    return `${joinDateAndTime(startAt, timeZone)} – ${formatEnd(endAt, timeZone)}`;
  }

  /** `8 minutes ago` or `in 3 hours`. */
  function formatRelativeTime(
    instant: Instant,
    now: Instant = Date.now(),
  ): string {
    return toAsciiDigits(moment(instant).locale(language).from(now));
  }

  /** `8 minutes ago`. A device clock that is behind the server's never yields a future time. */
  function formatElapsedTime(instant: string, now = Date.now()): string {
    return formatRelativeTime(Math.min(Date.parse(instant), now), now);
  }

  return {
    formatCalendarDate,
    formatTimeOfDay,
    formatDateTime,
    formatDateRange,
    formatTimeRange,
    formatSchedule,
    formatRelativeTime,
    formatElapsedTime,
  };
}

function isSameDay(start: Instant, end: Instant, timeZone: string): boolean {
  return toIsoDate(start, timeZone) === toIsoDate(end, timeZone);
}
