import moment from 'moment';
import type { Language } from './languages';

export const DAYS_PER_WEEK = 7;

// ISO 8601 weekday numbers.
export const MONDAY = 1;
const SATURDAY = 6;

export function getFirstWeekday(language: Language): number {
  return language === 'ar' || language === 'fa' ? SATURDAY : MONDAY;
}

/** Return the index of `date` (`YYYY-MM-DD`) in a week that starts on `firstWeekday`. */
export function getWeekdayIndex(date: string, firstWeekday: number): number {
  const offset = moment.utc(date).isoWeekday() - firstWeekday;
  return (offset + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
