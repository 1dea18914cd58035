import Calendar from 'lucide-react-native/icons/calendar';
import type { OpportunitySummary } from './opportunity';
import { useFormatters } from '../../i18n/useFormatters';
import { InfoRow } from '../InfoRow';

export function ScheduleRow({
  opportunity,
}: {
  opportunity: OpportunitySummary;
}) {
  const { formatDateRange, formatTimeRange, formatHours } = useFormatters();
  const { startAt, endAt, timeZone, hours } = opportunity;

  return (
    <InfoRow
      icon={Calendar}
      title={formatDateRange(startAt, endAt, timeZone)}
      subtitle={`${formatTimeRange(startAt, endAt, timeZone)} · ${formatHours(hours)}`}
    />
  );
}
