import { getUtcOffset, toZonedMoment } from '@damla/common/timeZones';
import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** What a city's calendar and clock display: `YYYY-MM-DD` and `HH:mm`. */
export interface WallClock {
  date: string;
  time: string;
}

export interface Interval {
  startAt: string;
  endAt: string;
}

export interface Schedule {
  start: WallClock;
  end: WallClock;
  timeZone: string;
}

export function toWallClock(instant: string, timeZone: string): WallClock {
  const zonedTime = toZonedMoment(instant, timeZone);
  return {
    date: zonedTime.format(DATE_FORMAT),
    time: zonedTime.format('HH:mm'),
  };
}

function isWallClockAt(
  instant: string,
  expected: WallClock,
  timeZone: string,
): boolean {
  const { date, time } = toWallClock(instant, timeZone);
  return date === expected.date && time === expected.time;
}

/** A time that the clocks repeat is its first occurrence, and one that they skip moves forward. */
export function toInstant(wallClock: WallClock, timeZone: string): string {
  const localTime = moment.utc(`${wallClock.date}T${wallClock.time}`);
  const candidates = [-1, 1].map(dayCount => {
    const offset = getUtcOffset(
      localTime.clone().add(dayCount, 'days').toDate(),
      timeZone,
    );
    return localTime.clone().subtract(offset, 'minutes').toISOString();
  });
  return (
    candidates.find(instant => isWallClockAt(instant, wallClock, timeZone)) ??
    candidates[0]
  );
}

/** True in the hour that a daylight-saving change skips. */
export function isSkippedTime(wallClock: WallClock, timeZone: string): boolean {
  return !isWallClockAt(toInstant(wallClock, timeZone), wallClock, timeZone);
}

function addWeeks({ date, time }: WallClock, weekCount: number): WallClock {
  return {
    date: moment.utc(date).add(weekCount, 'weeks').format(DATE_FORMAT),
    time,
  };
}

/** Every interval keeps the local times of the first, also across a daylight-saving change. */
export function listWeeklyIntervals(
  { start, end, timeZone }: Schedule,
  weekCount: number,
): Interval[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => ({
    startAt: toInstant(addWeeks(start, weekIndex), timeZone),
    endAt: toInstant(addWeeks(end, weekIndex), timeZone),
  }));
}

/** Keep each instant of `stored` that was not edited: rounding its seconds would notify every participant. */
export function getEditedInterval(
  { start, end, timeZone }: Schedule,
  stored: Interval,
): Interval {
  const resolveInstant = (wallClock: WallClock, storedInstant: string) =>
    isWallClockAt(storedInstant, wallClock, timeZone)
      ? storedInstant
      : toInstant(wallClock, timeZone);
  return {
    startAt: resolveInstant(start, stored.startAt),
    endAt: resolveInstant(end, stored.endAt),
  };
}
