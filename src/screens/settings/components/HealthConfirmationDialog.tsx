import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useFormatters } from '../../../i18n/useFormatters';
import type { KnownBloodType } from '../../../services';
import { useSaveBloodType } from '../hooks/useSaveBloodType';

interface HealthConfirmationDialogProps {
  bloodType: KnownBloodType;
  onSaved: () => void;
  onCancel: () => void;
}

/** Confirming sends `bloodType`, the only health data that leaves the device. */
export function HealthConfirmationDialog({
  bloodType,
  onSaved,
  onCancel,
}: HealthConfirmationDialogProps) {
  const { t } = useTranslation('health');
  const { formatSpokenBloodType } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useSaveBloodType({
    onSaved,
    isErrorHandled: true,
  });

  return (
    <ConfirmDialog
      isOpen
      requiresNetwork
      icon={Droplet}
      title={t('confirmation.title', {
        bloodType: formatSpokenBloodType(bloodType),
      })}
      message={t('confirmation.message')}
      confirmLabel={t('confirmation.confirm')}
      cancelLabel={t('confirmation.cancel')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate({ body: { bloodType, source: 'health' } })}
      onCancel={onCancel}
    />
  );
}
