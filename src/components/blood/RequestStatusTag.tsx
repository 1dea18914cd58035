import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { BloodRequestSummary } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { StatusTag } from '../StatusTag';
import {
  getCurrentStatus,
  getDeadlineDay,
  getDeadlineTone,
  URGENT_DEADLINE_HOURS,
} from './deadline';

// A shorter time is displayed in minutes, because whole hours would hide up to half of it.
const MIN_DISPLAYED_HOURS = 2;

interface RequestStatusTagProps {
  request: BloodRequestSummary;
  /** For a card: the remaining time of an urgent deadline, and the shortest text of a later one. */
  isCompact?: boolean;
}

/** The deadline of an open request, or how a closed one ended. */
export function RequestStatusTag({
  request,
  isCompact = false,
}: RequestStatusTagProps) {
  const { t } = useTranslation(['blood', 'common']);
  const { formatTimeOfDay, formatDateTime } = useFormatters();
  const now = useCurrentTime();
  const status = getCurrentStatus(request, now);
  const { neededBy } = request;
  const { timeZone } = request.cityDetails;

  function formatDeadline(): string {
    // Counts are rounded down, so that they never exceed the remaining time.
    const remaining = moment.duration(moment(neededBy).diff(now));
    if (isCompact && remaining.asHours() < MIN_DISPLAYED_HOURS) {
      const count = Math.max(Math.floor(remaining.asMinutes()), 1);
      return t('deadline.minutes', { count });
    }
    if (isCompact && remaining.asHours() <= URGENT_DEADLINE_HOURS) {
      return t('deadline.hours', { count: Math.floor(remaining.asHours()) });
    }
    const time = formatTimeOfDay(neededBy, timeZone);
    const date = formatDateTime(neededBy, timeZone);
    switch (getDeadlineDay(neededBy, timeZone, now)) {
      case 'today':
        return t('deadline.today', { time });
      case 'tomorrow':
        return t(isCompact ? 'deadline.tomorrow' : 'deadline.byTomorrow', {
          time,
        });
      default:
        return isCompact ? date : t('deadline.byDate', { date });
    }
  }

  if (status === 'open') {
    const tone = getDeadlineTone(neededBy, now);
    return <StatusTag icon={Clock} tone={tone} label={formatDeadline()} />;
  }
  return (
    <StatusTag
      label={t(`common:bloodRequestStatuses.${status}`)}
      {...(status === 'fulfilled' && { icon: Check, tone: 'success' })}
    />
  );
}
