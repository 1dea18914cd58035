import { noop } from '@tanstack/react-query';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';
import type { RegistrationSummary } from '../../../api/generated';
import { cancelRegistrationMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/showToast';
import { useConfirmedMutation } from '../../../components/useConfirmedMutation';
import { useRuntime } from '../../../runtimeContext';

interface CancelRegistrationButtonProps {
  eventId: string;
  registration: RegistrationSummary;
}

export function CancelRegistrationButton({
  eventId,
  registration,
}: CancelRegistrationButtonProps) {
  const { t } = useTranslation('events');
  const { calendarSync } = useRuntime();
  const isWaitlisted = registration.status === 'waitlisted';
  const keyPrefix = isWaitlisted ? 'leaveWaitlist' : 'cancelRegistration';
  const { openDialog, dialogProps } = useConfirmedMutation(
    {
      ...cancelRegistrationMutation(),
      meta: { invalidates: ['events', 'registrations'] },
      onSuccess() {
        showToast({ message: t(`${keyPrefix}.done`) });
        // The entry stays if the calendar permission has been revoked.
        calendarSync.removeEvent(eventId).catch(noop);
      },
    },
    { path: { registration_id: registration.id } },
  );

  return (
    <>
      <ActionButton
        variant={isWaitlisted ? 'outline' : 'tinted'}
        tone={isWaitlisted ? 'brand' : 'danger'}
        label={t(`${keyPrefix}.action`)}
        requiresNetwork
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        tone="danger"
        icon={TicketX}
        title={t(`${keyPrefix}.title`)}
        message={t(
          registration.isVolunteer
            ? 'cancelRegistration.volunteerMessage'
            : `${keyPrefix}.message`,
        )}
        confirmLabel={t(`${keyPrefix}.confirm`)}
        cancelLabel={t(`${keyPrefix}.keep`)}
      />
    </>
  );
}
