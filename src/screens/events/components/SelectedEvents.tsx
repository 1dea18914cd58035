import { getAvailableData } from '@damla/common/api/queryState';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEvent } from '../../../components/events/useEvent';
import { QueryFallback } from '../../../components/QueryFallback';
import { SkeletonRow } from '../../../components/SkeletonRow';
import { TextLink } from '../../../components/TextLink';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { EventCard } from './EventCard';

interface SelectedEventsProps {
  eventIds: string[];
  getDistanceKm: (eventId: string) => number | null;
  onClear: () => void;
}

export function SelectedEvents({
  eventIds,
  getDistanceKm,
  onClear,
}: SelectedEventsProps) {
  const { t } = useTranslation('events');

  return (
    <View role="group" aria-label={t('map.selected')} style={styles.group}>
      <View style={styles.header}>
        <ThemedText variant="label" color="secondary" style={styles.title}>
          {t('map.selected')}
        </ThemedText>
        <TextLink
          label={t('map.clearSelection')}
          style={styles.link}
          onPress={onClear}
        />
      </View>
      {eventIds.map(eventId => (
        <SelectedEventCard
          key={eventId}
          eventId={eventId}
          distanceKm={getDistanceKm(eventId)}
        />
      ))}
    </View>
  );
}

/** The event can be on a page of the list that has not loaded. */
function SelectedEventCard({
  eventId,
  distanceKm,
}: {
  eventId: string;
  distanceKm: number | null;
}) {
  const query = useEvent(eventId);
  const event = getAvailableData(query);

  return event ? (
    <EventCard event={event} distanceKm={distanceKm} isSelected />
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRow />} />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  title: { flex: 1 },
  link: { marginVertical: -spacingScale.sm },
});
