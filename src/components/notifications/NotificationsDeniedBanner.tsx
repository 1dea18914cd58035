import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { NoticeBanner } from '../NoticeBanner';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing while the permission is granted. */
export function NotificationsDeniedBanner() {
  const { t } = useTranslation('inbox');
  const { links } = useServices();
  const { status, requestPermission } = useNotificationPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }

  return (
    <NoticeBanner
      tone="warning"
      icon={BellOff}
      title={t('permission.title')}
      message={t('permission.message')}
      action={
        status === 'denied'
          ? {
              label: t('permission.openSettings'),
              onPress: links.openSystemSettings,
            }
          : { label: t('permission.turnOn'), onPress: requestPermission }
      }
    />
  );
}
