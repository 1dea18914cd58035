import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { createTicketSource } from '../../../components/wallet/passSources';
import { useSavePass } from '../../../components/wallet/useSavePass';
import { EventAction } from './EventAction';

export function WalletAction({ registrationId }: { registrationId: string }) {
  const { t } = useTranslation('wallet');
  const { destination, savePass, isSaving } = useSavePass(
    createTicketSource(registrationId),
  );
  const [isFileDialogOpen, setIsFileDialogOpen] = useState(false);

  function handlePress() {
    if (isSaving) {
      return;
    }
    if (destination === 'file') {
      setIsFileDialogOpen(true);
    } else {
      savePass();
    }
  }

  function confirmDownload() {
    setIsFileDialogOpen(false);
    savePass();
  }

  if (!destination) {
    return null;
  }

  return (
    <>
      <EventAction
        icon={Wallet}
        tone={isSaving ? 'neutral' : 'brand'}
        label={t(isSaving ? 'preparing' : 'action')}
        aria-label={t(isSaving ? 'preparing' : 'addTicket')}
        onPress={handlePress}
      />
      <ConfirmDialog
        requiresNetwork
        isOpen={isFileDialogOpen}
        icon={Wallet}
        title={t('file.title')}
        message={t('file.message')}
        confirmLabel={t('addTo.file')}
        onConfirm={confirmDownload}
        onCancel={() => setIsFileDialogOpen(false)}
      />
    </>
  );
}
