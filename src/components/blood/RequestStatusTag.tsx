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

interface RequestStatusTagProps {
  request: BloodRequestSummary;
  /** Displays an urgent deadline as the remaining time, instead of a time of day. */
  hasCountdown?: boolean;
}

/** The deadline of an open request, or how a closed one ended. */
export function RequestStatusTag({
  request,
  hasCountdown = false,
}: RequestStatusTagProps) {
  const { t } = useTranslation(['blood', 'common']);
  const { formatTimeOfDay, formatDateTime } = useFormatters();
  const now = useCurrentTime();
  const status = getCurrentStatus(request, now);
  const { neededBy } = request;
  const { timeZone } = request.cityDetails;

  function formatDeadline(): string {
    const remaining = moment.duration(moment(neededBy).diff(now));
    if (hasCountdown && remaining.asHours() < 1) {
      return t('deadline.minutes', { count: Math.ceil(remaining.asMinutes()) });
    }
    if (hasCountdown && remaining.asHours() <= URGENT_DEADLINE_HOURS) {
      return t('deadline.hours', { count: Math.round(remaining.asHours()) });
    }
    const day = getDeadlineDay(neededBy, timeZone, now);
    return day
      ? t(`deadline.${day}`, { time: formatTimeOfDay(neededBy, timeZone) })
      : formatDateTime(neededBy, timeZone);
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
