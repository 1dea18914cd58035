import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { showToast } from '../../../components/showToast';
import { useServices } from '../../../services';
import { SettingsDialog } from './SettingsDialog';

export function CityCentreNotice({
  onLocationAvailable,
}: {
  onLocationAvailable: () => void;
}) {
  const { t } = useTranslation('events');
  const { location } = useServices();
  const { cityDetails } = useCurrentUser();
  const [isLocating, startLocating] = useTransition();
  const [isDenied, setIsDenied] = useState(false);

  async function requestLocation() {
    const previousStatus = await location.getPermissionStatus();
    if ((await location.requestPermission()) !== 'granted') {
      // Somebody who has just declined the system's prompt is not asked a second time.
      setIsDenied(previousStatus === 'denied');
    } else if (await location.getCurrentPosition()) {
      onLocationAvailable();
    } else {
      showToast({ tone: 'warning', message: t('location.unavailable') });
    }
  }

  return (
    <>
      <NoticeBanner
        icon={MapPin}
        message={t('location.cityCentre', { city: cityDetails?.name })}
        action={{
          label: t('location.use'),
          isLoading: isLocating,
          onPress: () => startLocating(requestLocation),
        }}
      />
      <SettingsDialog
        permission="location"
        icon={MapPin}
        isOpen={isDenied}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
