import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { registerForEventMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { AvailabilityBar } from '../../../components/opportunities/AvailabilityBar';
import { showToast } from '../../../components/showToast';

export function RegistrationBar({ event }: { event: EventResponse }) {
  const { t } = useTranslation('events');
  const { capacity, freeSeatCount } = event;
  const isFull = freeSeatCount === 0;
  const registration = useMutation({
    ...registerForEventMutation(),
    meta: { invalidates: ['events', 'registrations'] },
    // The last seat can go between the page loading and the tap.
    onSuccess: ({ status }) =>
      showToast({
        message: t(
          status === 'waitlisted'
            ? 'registration.waitlisted'
            : 'registration.registered',
        ),
      }),
  });

  return (
    <AvailabilityBar
      label={
        isFull
          ? t('registration.full')
          : t('seatsLeft', { count: freeSeatCount })
      }
      takenCount={capacity - freeSeatCount}
      capacity={capacity}
    >
      <ActionButton
        label={t(
          isFull ? 'registration.joinWaitlist' : 'registration.register',
        )}
        requiresNetwork
        isLoading={registration.isPending}
        onPress={() => registration.mutate({ path: { event_id: event.id } })}
      />
    </AvailabilityBar>
  );
}
