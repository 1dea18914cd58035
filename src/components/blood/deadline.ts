import type { Tone } from '@damla/common/palette';
import { type Instant, toIsoDate } from '@damla/common/timeZones';
import moment from 'moment';
import type {
  BloodRequestStatus,
  BloodRequestSummary,
} from '../../api/generated';

export const URGENT_DEADLINE_HOURS = 6;
const NEAR_DEADLINE_HOURS = 36;

/** A cached request still says `open` after its deadline. */
export function getCurrentStatus(
  { status, neededBy }: Pick<BloodRequestSummary, 'status' | 'neededBy'>,
  now: Instant,
): BloodRequestStatus {
  const isOverdue = moment(neededBy).isSameOrBefore(now);
  return status === 'open' && isOverdue ? 'expired' : status;
}

export function getDeadlineTone(neededBy: Instant, now: Instant): Tone {
  const remainingHours = moment(neededBy).diff(now, 'hours', true);
  if (remainingHours <= URGENT_DEADLINE_HOURS) {
    return 'danger';
  }
  return remainingHours <= NEAR_DEADLINE_HOURS ? 'warning' : 'neutral';
}

/** Name the deadline's calendar day in `timeZone`; undefined after tomorrow. */
export function getDeadlineDay(
  neededBy: Instant,
  timeZone: string,
  now: Instant,
): 'today' | 'tomorrow' | undefined {
  const dayOffset = moment
    .utc(toIsoDate(neededBy, timeZone))
    .diff(moment.utc(toIsoDate(now, timeZone)), 'days');
  return (['today', 'tomorrow'] as const)[dayOffset];
}
