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

export function SelectedEvents({
  eventIds,
  onClear,
}: {
  eventIds: string[];
  onClear: () => void;
}) {
  const { t } = useTranslation('events');

  return (
    <View role="group" aria-label={t('map.selected')} style={styles.group}>
      <View style={styles.header}>
        <ThemedText variant="label" color="secondary" style={styles.title}>
          {t('map.selected')}
        </ThemedText>
        <TextLink label={t('map.clearSelection')} onPress={onClear} />
      </View>
      {eventIds.map(eventId => (
        <SelectedEventCard key={eventId} eventId={eventId} />
      ))}
    </View>
  );
}

/** The event can be on a page of the list that has not loaded. */
function SelectedEventCard({ eventId }: { eventId: string }) {
  const query = useEvent(eventId);
  const event = getAvailableData(query);

  return event ? (
    <EventCard event={event} isSelected />
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRow />} />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacingScale.sm,
  },
  title: { flex: 1 },
});
