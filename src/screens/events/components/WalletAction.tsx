import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { createTicketSource } from '../../../components/wallet/passSources';
import { usePassDestination } from '../../../components/wallet/usePassDestination';
import { useSavePass } from '../../../components/wallet/useSavePass';
import { EventAction } from './EventAction';

export function WalletAction({
  registration,
}: Pick<EventResponse, 'registration'>) {
  const { t } = useTranslation(['wallet', 'events']);
  const destination = usePassDestination();

  if (!destination) {
    return null;
  }
  return registration?.status === 'registered' ? (
    <AddTicketAction registrationId={registration.id} />
  ) : (
    <EventAction
      icon={Wallet}
      label={t('action')}
      aria-label={t('addTicket')}
      disabledReason={t('events:detail.needsTicket')}
    />
  );
}

function AddTicketAction({ registrationId }: { registrationId: string }) {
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

  return (
    <>
      <EventAction
        icon={Wallet}
        tone={isSaving ? 'neutral' : 'brand'}
        label={t(isSaving ? 'preparing' : 'action')}
        aria-label={t(isSaving ? 'preparing' : 'addTicket')}

        requiresNetwork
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
