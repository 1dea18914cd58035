import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../services';
import { ScanIllustration } from './ScanIllustration';

interface CameraUnavailableProps {
  reason: 'denied' | 'failed';
  onRetry: () => void;
}

export function CameraUnavailable({ reason, onRetry }: CameraUnavailableProps) {
  const { t } = useTranslation(['checkin', 'components']);
  const { links } = useServices();
  const action =
    reason === 'denied'
      ? {
          label: t('components:openSettings'),
          onPress: links.openSystemSettings,
        }
      : { label: t('components:retry'), onPress: onRetry };

  return (
    <EmptyState
      illustration={<ScanIllustration />}
      title={t(`camera.${reason}.title`)}
      message={t(`camera.${reason}.message`)}
      action={action}
    />
  );
}
