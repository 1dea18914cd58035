import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { registerForEvent } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import type { CheckinResult } from '../../../routes';
import { useRuntime } from '../../../runtimeContext';

/** Sends the refused code again, after registering the user if that was the reason. */
export function ResubmitButton({ result }: { result: CheckinResult }) {
  const { t } = useTranslation('checkin');
  const { scanQueue } = useRuntime();
  const navigation = useNavigation();
  const { eventId, payload = '', method = 'qr' } = result;
  const needsRegistration = result.status === 'not_registered';

  const resubmission = useMutation({
    async mutationFn() {
      if (needsRegistration) {
        await registerForEvent({ path: { event_id: eventId } });
      }
      return scanQueue.submitScan({ eventId, payload, method });
    },
    meta: { invalidates: ['events', 'registrations'] },
    onSuccess: scan => navigation.navigate('CheckinResult', scan),
  });

  return (
    <ActionButton
      label={t(
        needsRegistration ? 'result.registerAndCheckIn' : 'result.checkInHere',
      )}
      isLoading={resubmission.isPending}
      requiresNetwork
      onPress={resubmission.mutate}
    />
  );
}
