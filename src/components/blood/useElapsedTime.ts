import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentTime } from '../../utils/useCurrentTime';

/** Return `8 minutes ago`, kept current. A device clock that is behind never yields a future time. */
export function useElapsedTime(instant: string): string {
  const { formatRelativeTime } = useFormatters();
  const now = useCurrentTime();
  return formatRelativeTime(Math.min(Date.parse(instant), now), now);
}
