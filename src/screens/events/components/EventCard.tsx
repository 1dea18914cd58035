import { isolateText } from '@damla/common/bidi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventResponse } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { ContentCard } from '../../../components/ContentCard';
import { getEventState } from '../../../components/events/eventState';
import { PointsTag } from '../../../components/opportunities/PointsTag';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenItem } from '../../../itemRoutes';
import { cornerRadii } from '../../../theme/cornerRadii';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { EventStateTag } from './EventStateTag';

interface EventCardProps {
  event: EventResponse;
  distanceKm?: number | null;
  isSelected?: boolean;
}

export function EventCard({
  event,
  distanceKm = null,
  isSelected = false,
}: EventCardProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const openItem = useOpenItem();
  const isNarrow = useIsNarrowLayout();
  const { formatCalendarDate, formatTimeOfDay } = useFormatters();
  const { startAt, timeZone } = event;
  const state = getEventState(event, Date.now());
  const startTime = `${formatCalendarDate(startAt, timeZone, 'weekday')} ${formatTimeOfDay(startAt, timeZone)}`;
  const distance =
    distanceKm === null ? [] : [t('distance', { km: distanceKm })];
  const tags = (
    <ChipRow style={isNarrow && styles.fullWidth}>
      <EventStateTag state={state} freeSeatCount={event.freeSeatCount} />
      {state !== 'cancelled' && state !== 'ended' && (
        <PointsTag points={event.points} />
      )}
    </ChipRow>
  );

  return (
    <ContentCard
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={() => openItem('event', event.id)}
    >
      <View style={styles.date}>
        <ThemedText variant="captionStrong" color="brand">
          {formatCalendarDate(startAt, timeZone, 'shortMonth')}
        </ThemedText>
        <ThemedText variant="title" color="brand">
          {formatCalendarDate(startAt, timeZone, 'day')}
        </ThemedText>
      </View>
      <View style={styles.texts}>
        <ThemedText variant="subheading" numberOfLines={3}>
          {event.title}
        </ThemedText>
        <ThemedText variant="caption" color="caption">
          {[startTime, isolateText(event.address), ...distance].join(' · ')}
        </ThemedText>
        {!isNarrow && tags}
      </View>
      {isNarrow && tags}
    </ContentCard>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacingScale.md,
    rowGap: spacingScale.sm,
    padding: spacingScale.md,
  },
  selectedCard: { borderWidth: 2, borderColor: tones.brand.accent },
  date: {
    minWidth: 52,
    alignItems: 'center',
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.xxs,
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadii.md,
    backgroundColor: tones.brand.tint,
  },
  texts: { flex: 1, gap: spacingScale.xs },
  fullWidth: { width: '100%' },
}));
