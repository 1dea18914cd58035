import { useMutation, useQuery } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { DEVICE_QUERY_OPTIONS } from '../../../api/deviceQueryOptions';
import { ActionButton } from '../../../components/ActionButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useServices } from '../../../services';
import { HealthConfirmationDialog } from './HealthConfirmationDialog';
import { HealthReadNotice } from './HealthReadNotice';

interface HealthImportProps {
  hasConsent: boolean;
  onImported: () => void;
}

export function HealthImport({ hasConsent, onImported }: HealthImportProps) {
  const { t } = useTranslation('health');
  const { health } = useServices();
  const { data: isAvailable } = useQuery({
    queryKey: ['healthAvailability'],
    queryFn: health.isAvailable,
    ...DEVICE_QUERY_OPTIONS,
  });
  const readMutation = useMutation({
    mutationFn: health.readBloodType,
    // Removes an unconfirmed reading from memory as soon as it is dismissed.
    gcTime: 0,
    meta: { isErrorHandled: true },
  });
  const reading = readMutation.data;

  function handleSaved() {
    readMutation.reset();
    onImported();
  }

  if (isAvailable === false) {
    return (
      <NoticeBanner
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }

  return (
    <>
      {readMutation.isError && (
        <NoticeBanner tone="danger" message={t('failed')} />
      )}
      {reading && reading.status !== 'found' && (
        <HealthReadNotice status={reading.status} />
      )}
      <ActionButton
        requiresNetwork
        variant="outline"
        icon={HeartPulse}
        label={t(`${health.getProvider()}.read`)}
        disabledReason={hasConsent ? undefined : t('consentRequired')}
        isLoading={readMutation.isPending}
        onPress={() => readMutation.mutate()}
      />
      {reading?.status === 'found' && (
        <HealthConfirmationDialog
          bloodType={reading.bloodType}
          onSaved={handleSaved}
          onCancel={readMutation.reset}
        />
      )}
    </>
  );
}
