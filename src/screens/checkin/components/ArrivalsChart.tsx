import { countArrivals } from '@damla/common/checkin/arrivals';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckinAttendee } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';

const MAX_BAR_HEIGHT = 72;

interface ArrivalsChartProps {
  attendees: CheckinAttendee[];
  timeZone: string;
}

export function ArrivalsChart({ attendees, timeZone }: ArrivalsChartProps) {
  const { t } = useTranslation('staff');
  const { formatNumber, formatTimeOfDay, formatTimeRange } = useFormatters();
  const styles = useStyles();
  const intervals = useMemo(() => countArrivals(attendees), [attendees]);
  const lastInterval = intervals.at(-1);
  if (!lastInterval) {
    return null;
  }

  const maxCount = Math.max(...intervals.map(interval => interval.count));
  return (
    <ContentCard style={styles.card}>
      <ThemedText role="heading" variant="subheading">
        {t('arrivals')}
      </ThemedText>
      <View style={styles.bars}>
        {intervals.map(({ startTime, endTime, count }) => (
          <View
            key={startTime}
            accessible
            role="img"
            aria-label={`${formatTimeRange(startTime, endTime, timeZone)}: ${formatNumber(count)}`}
            style={[
              styles.bar,
              endTime !== lastInterval.endTime && styles.earlierBar,
              { height: (MAX_BAR_HEIGHT * count) / maxCount },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {[intervals[0].startTime, lastInterval.endTime].map(time => (
          <ThemedText key={time} variant="caption" color="caption">
            {formatTimeOfDay(time, timeZone)}
          </ThemedText>
        ))}
      </View>
    </ContentCard>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { gap: spacingScale.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacingScale.xs },
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopStartRadius: 6,
    borderTopEndRadius: 6,
    backgroundColor: tones.brand.accent,
  },
  earlierBar: { opacity: 0.4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
