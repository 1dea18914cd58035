import Camera from 'lucide-react-native/icons/camera';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { SharePhotoSheet } from '../../../components/events/SharePhotoSheet';
import { getDirectionsDestination } from '../../../components/opportunities/opportunity';
import { useServices } from '../../../services';
import { CalendarAction } from './CalendarAction';
import { CountdownAction } from './CountdownAction';
import { EventAction } from './EventAction';
import { WalletAction } from './WalletAction';

/** Spreads any number of `EventAction` children over the width, and scrolls when they do not fit. */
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
    <ChipRow isScrollable>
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
    </ChipRow>
  );
}
