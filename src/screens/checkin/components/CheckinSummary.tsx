import { filterAttendees } from '@damla/common/checkin/attendeeFilters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckinAttendee, CheckinEvent } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { ScanProgress } from './ScanProgress';

const COUNTED_GROUPS = ['checkedIn', 'notArrived', 'waitlisted'] as const;

interface CheckinSummaryProps {
  event: CheckinEvent;
  attendees: CheckinAttendee[];
  pendingScanCount: number;
}

export function CheckinSummary({
  event,
  attendees,
  pendingScanCount,
}: CheckinSummaryProps) {
  const { t } = useTranslation('staff');
  const { formatNumber } = useFormatters();
  const statistics = COUNTED_GROUPS.map(group => ({
    value: formatNumber(filterAttendees(attendees, group).length),
    label: t(`groups.${group}`),
  }));

  return (
    <>
      <View style={styles.heading}>
        <ThemedText role="heading" variant="title">
          {event.title}
        </ThemedText>
        <WindowTag event={event} />
      </View>
      <ContentCard style={styles.card}>
        <StatisticsRow statistics={statistics} />
        <ScanProgress
          attendees={attendees}
          pendingScanCount={pendingScanCount}
        />
      </ContentCard>
    </>
  );
}

function WindowTag({ event }: { event: CheckinEvent }) {
  const { t } = useTranslation(['staff', 'checkin', 'common']);
  const { formatDateTime } = useFormatters();
  const now = useCurrentTime();

  if (event.status === 'cancelled') {
    return (
      <StatusTag tone="danger" label={t('common:eventStatuses.cancelled')} />
    );
  }
  if (now < Date.parse(event.checkinOpensAt)) {
    return (
      <StatusTag
        tone="brand"
        label={t('checkin:opensAt', {
          time: formatDateTime(event.checkinOpensAt, event.timeZone),
        })}
      />
    );
  }
  return now > Date.parse(event.endAt) ? (
    <StatusTag tone="neutral" label={t('window.closed')} />
  ) : (
    <StatusTag tone="success" label={t('window.open')} />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacingScale.xs },
  card: { gap: spacingScale.md },
});
