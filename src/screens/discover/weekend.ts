import { type Instant, toZonedMoment } from '@damla/common/timeZones';
import type { CityResponse } from '../../api/generated';

const THURSDAY = 4;
const FRIDAY = 5;
const SATURDAY = 6;
const WEEKEND_DAY_COUNT = 2;

const THURSDAY_WEEKEND_COUNTRIES = ['AF', 'IR'];
const FRIDAY_WEEKEND_COUNTRIES =
  'BH DZ EG IL IQ JO KW LY OM QA SA SD SY YE'.split(' ');

function getFirstWeekendDay(countryCode: string): number {
  if (THURSDAY_WEEKEND_COUNTRIES.includes(countryCode)) {
    return THURSDAY;
  }
  return FRIDAY_WEEKEND_COUNTRIES.includes(countryCode) ? FRIDAY : SATURDAY;
}

/** Return the feed parameters for the current or next weekend in `city`. */
export function getWeekendRange(
  city: Pick<CityResponse, 'countryCode' | 'timeZone'>,
  now: Instant,
): { startsFrom: string; startsBefore: string } {
  const start = toZonedMoment(now, city.timeZone)
    .isoWeekday(getFirstWeekendDay(city.countryCode))
    .startOf('day');
  const end = start.clone().add(WEEKEND_DAY_COUNT, 'days');
  const weekOffset = end.isAfter(now) ? 0 : 1;

  return {
    startsFrom: start.add(weekOffset, 'weeks').toISOString(),
    startsBefore: end.add(weekOffset, 'weeks').toISOString(),
  };
}
