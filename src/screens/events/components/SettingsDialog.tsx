import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { IconComponent } from '../../../components/ThemedIcon';
import { useServices } from '../../../services';

interface SettingsDialogProps {
  permission: 'calendar' | 'countdown' | 'location';
  icon: IconComponent;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers the system's settings for a permission that the app can no longer request. */
export function SettingsDialog({
  permission,
  icon,
  isOpen,
  onClose,
}: SettingsDialogProps) {
  const { t } = useTranslation(['events', 'components']);
  const { links } = useServices();

  function openSettings() {
    onClose();
    links.openSystemSettings();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={icon}
      title={t(`${permission}.deniedTitle`)}
      message={t(`${permission}.deniedMessage`)}
      confirmLabel={t('components:openSettings')}
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
