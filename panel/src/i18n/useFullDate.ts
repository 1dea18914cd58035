import { useOrganisation } from '../session/useOrganisation';
import { useFormatters } from './useFormatters';

/** Return a function that formats an instant as a date in the organisation's time zone. */
export function useFullDate(): (instant: string) => string {
  const { formatCalendarDate } = useFormatters();
  const { timeZone } = useOrganisation();
  return instant => formatCalendarDate(instant, timeZone, 'full');
}
