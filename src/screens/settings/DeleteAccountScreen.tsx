import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { GroupedCard } from '../../components/GroupedCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { showToast } from '../../components/showToast';
import { ThemedText } from '../../components/ThemedText';
import { useRuntime } from '../../runtimeContext';
import { DeletionConsequences } from './components/DeletionConsequences';
import { ExportDataRow } from './components/ExportDataRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: useRuntime().auth.deleteAccount,
    meta: { isErrorHandled: true },
    onSuccess: () => showToast({ message: t('deletion.done') }),
  });

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <ScreenLayout
      isScrollable
      title={t('deletion.title')}
      footer={
        <ActionButton
          requiresNetwork
          tone="danger"
          label={t('deletion.action')}
          onPress={openConfirmation}
        />
      }
    >
      <ThemedText color="secondary">{t('deletion.description')}</ThemedText>
      <GroupedCard>
        <ExportDataRow />
      </GroupedCard>
      <DeletionConsequences />
      <ConfirmDialog
        requiresNetwork
        isOpen={isConfirming}
        icon={Trash}
        tone="danger"
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
