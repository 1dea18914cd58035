import Camera from 'lucide-react-native/icons/camera';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventResponse } from '../../../api/generated';
import { SharePhotoSheet } from '../../../components/events/SharePhotoSheet';
import { getDirectionsDestination } from '../../../components/opportunities/opportunity';
import { useServices } from '../../../services';
import { spacingScale } from '../../../theme/spacingScale';
import { CalendarAction } from './CalendarAction';
import { CountdownAction } from './CountdownAction';
import { EventAction } from './EventAction';
import { WalletAction } from './WalletAction';

/** Spreads any number of `EventAction` children over the width, and wraps those that do not fit. */
export function EventActionRow({
  event,
  hasEnded,
}: {
  event: EventResponse;
  hasEnded: boolean;
}) {
  const { t } = useTranslation(['events', 'opportunities']);
  const { links } = useServices();
  const [isSharingPhoto, setIsSharingPhoto] = useState(false);

  return (
    <View style={styles.row}>
      <EventAction
        icon={Navigation}
        label={t('opportunities:directions')}
        onPress={() => links.openDirections(getDirectionsDestination(event))}
      />
      {!hasEnded && <CalendarAction event={event} />}
      {!hasEnded && event.registration?.status === 'registered' && (
        <WalletAction registrationId={event.registration.id} />
      )}
      <CountdownAction event={event} />
      <EventAction
        icon={Camera}
        label={t('photo.action')}
        aria-label={t('photo.title')}
        onPress={() => setIsSharingPhoto(true)}
      />
      <SharePhotoSheet
        event={event}
        isOpen={isSharingPhoto}
        onClose={() => setIsSharingPhoto(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacingScale.md,
    columnGap: spacingScale.xs,
  },
});
