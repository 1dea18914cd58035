import moment, { type Moment } from 'moment';

/** An ISO 8601 string with an offset, a Date, or epoch milliseconds. */
export type Instant = string | Date | number;

const MINUTES_PER_HOUR = 60;

// Constructing an Intl formatter is slow on Hermes, and every list row needs one.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  let format = wallClockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    wallClockFormats.set(timeZone, format);
  }
  return format;
}

/** Return the UTC offset, in minutes, of the IANA `timeZone` at `instant`. */
export function getUtcOffset(instant: Instant, timeZone: string): number {
  const utcTime = moment.utc(instant).startOf('minute');
  const wallClock = getWallClockFormat(timeZone).format(utcTime.toDate());
  return moment
    .utc(wallClock, 'M/D/YYYY h:mm A', 'en')
    .diff(utcTime, 'minutes');
}

/** Return a moment whose fields are the wall clock of `timeZone` at `instant`. */
export function toZonedMoment(instant: Instant, timeZone: string): Moment {
  return moment
    .utc(instant)
    .locale('en')
    .utcOffset(getUtcOffset(instant, timeZone));
}

/** Name a UTC offset, such as `GMT+3` or `GMT+3:30`. */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return 'GMT';
  }
  const sign = offsetMinutes > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}

/** Serialise `instant` for the API. Unlike moment's `format`, this never localises digits. */
export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Return the calendar date of `instant` in `timeZone`, as ASCII `YYYY-MM-DD`. */
export function toIsoDate(instant: Instant, timeZone: string): string {
  return toZonedMoment(instant, timeZone).format('YYYY-MM-DD');
}
