import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventResponse } from '../../../api/generated';
import { getDirectionsDestination } from '../../../components/opportunities/opportunity';
import { useOpenLink } from '../../../components/useOpenLink';
import { spacingScale } from '../../../theme/spacingScale';
import { CalendarAction } from './CalendarAction';
import { CountdownAction } from './CountdownAction';
import { EventAction } from './EventAction';
import { WalletAction } from './WalletAction';

export function EventActionRow({ event }: { event: EventResponse }) {
  const { t } = useTranslation('opportunities');
  const { openDirections } = useOpenLink();

  return (
    <View style={styles.row}>
      <EventAction
        icon={Navigation}
        label={t('directions')}
        onPress={() => openDirections(getDirectionsDestination(event))}
      />
      <CalendarAction event={event} />
      <WalletAction registration={event.registration} />
      <CountdownAction event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacingScale.md,
    marginHorizontal: -spacingScale.md,
  },
});
