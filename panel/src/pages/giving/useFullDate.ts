import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisation } from '../../session/useOrganisation';

/** Return a function that formats an instant as a date in the organisation's time zone. */
export function useFullDate(): (instant: string) => string {
  const { formatCalendarDate } = useFormatters();
  const { timeZone } = useOrganisation();
  return instant => formatCalendarDate(instant, timeZone, 'full');
}
