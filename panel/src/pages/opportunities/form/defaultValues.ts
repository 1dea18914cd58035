import type { Language } from '@damla/common/languages';
import moment from 'moment';
import {
  getOccupancy,
  isListing,
  type Opportunity,
} from '../../../components/opportunities/opportunity';
import { getSelectedCity, type SelectedCity } from '../../../forms/citySchema';
import { formatCoordinates } from './coordinates';
import type { OpportunityValues } from './opportunitySchema';
import { toWallClock } from './schedule';

const SUGGESTED_POINTS = '20';
const MAX_DERIVED_HOURS = 24;
const HOURS_PRECISION = 0.01;

export function getBlankValues(
  city: SelectedCity,
  language: Language,
): OpportunityValues {
  return {
    title: '',
    description: '',
    category: 'community',
    language,
    cover: null,
    city,
    address: '',
    position: '',
    startDate: null,
    startTime: '10:00',
    endDate: null,
    endTime: '13:00',
    weekCount: '1',
    capacity: '',
    points: SUGGESTED_POINTS,
    hours: '',
    skills: [],
    eventId: null,
  };
}

/** Such hours are left blank in the form, so that they keep following the duration. */
function hasDerivedHours({ startAt, endAt, hours }: Opportunity): boolean {
  const duration = moment(endAt).diff(startAt, 'hours', true);
  return (
    duration <= MAX_DERIVED_HOURS &&
    Math.abs(duration - hours) < HOURS_PRECISION
  );
}

export function getStoredValues(opportunity: Opportunity): OpportunityValues {
  const { title, description, category, language, address, timeZone } =
    opportunity;
  const start = toWallClock(opportunity.startAt, timeZone);
  const end = toWallClock(opportunity.endAt, timeZone);
  return {
    ...getBlankValues(getSelectedCity(opportunity), language),
    ...(isListing(opportunity) && {
      skills: opportunity.skills,
      eventId: opportunity.eventId,
    }),
    title,
    description,
    category,
    cover: opportunity.coverUrl,
    address,
    position: opportunity.hasExactLocation
      ? formatCoordinates(opportunity)
      : '',
    startDate: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
    capacity: String(getOccupancy(opportunity).capacity),
    points: String(opportunity.points),
    hours: hasDerivedHours(opportunity) ? '' : String(opportunity.hours),
  };
}

/** A copy keeps everything except the dates and the linked event. */
export function getDuplicateValues(
  opportunity: Opportunity,
): OpportunityValues {
  return {
    ...getStoredValues(opportunity),
    startDate: null,
    endDate: null,
    eventId: null,
  };
}
