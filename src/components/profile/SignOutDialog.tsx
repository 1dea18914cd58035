import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../auth/useAuth';
import { useRuntime } from '../../runtimeContext';
import { countUnsentScans } from '../../sync/checkin/flushCheckinQueues';
import { ConfirmDialog } from '../ConfirmDialog';

interface SignOutDialogProps {
  isOpen: boolean;
  /** What the user keeps or loses by signing out from this screen. */
  message: string;
  onCancel: () => void;
}

export function SignOutDialog({ message, ...dialogProps }: SignOutDialogProps) {
  const { t } = useTranslation(['me', 'checkin']);
  const { signOut } = useAuth();
  const unsentScanCount = countUnsentScans(useRuntime());

  return (
    <ConfirmDialog
      {...dialogProps}
      icon={LogOut}
      tone="danger"
      title={t('signOut.title')}
      message={
        unsentScanCount > 0
          ? t('checkin:unsentScans', { count: unsentScanCount })
          : message
      }
      confirmLabel={t('signOut.confirm')}
      cancelLabel={t('signOut.cancel')}
      onConfirm={signOut}
    />
  );
}
