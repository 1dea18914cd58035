import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { getEventState } from '../../../components/events/eventState';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenItem } from '../../../itemRoutes';
import { useFindEventsAction } from '../hooks/useFindEventsAction';
import { CancelRegistrationButton } from './CancelRegistrationButton';
import { RegistrationBar } from './RegistrationBar';

export function EventActionBar({
  event,
  now,
}: {
  event: EventResponse;
  now: number;
}) {
  const { t } = useTranslation(['events', 'checkin']);
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const findEventsAction = useFindEventsAction();
  const { formatDateTime } = useFormatters();
  const { registration, certificateId, checkinOpensAt, timeZone } = event;
  const state = getEventState(event, now);
  const isTooEarly = now < Date.parse(checkinOpensAt);
  const isCheckinOpen =
    !isTooEarly && state !== 'ended' && state !== 'cancelled';

  if (event.isStaff && !registration && isCheckinOpen) {
    return (
      <ActionButton
        icon={ScanLine}
        label={t('staff.runCheckin')}
        onPress={() =>
          navigation.navigate('StaffCheckin', { eventId: event.id })
        }
      />
    );
  }
  if (state === 'open' || state === 'full') {
    return <RegistrationBar event={event} />;
  }
  if (state === 'waitlisted' && registration) {
    return (
      <CancelRegistrationButton
        eventId={event.id}
        registration={registration}
      />
    );
  }
  if (state === 'registered') {
    return (
      <ActionButton
        icon={ScanLine}
        label={t('detail.checkIn')}
        disabledReason={
          isTooEarly
            ? t('checkin:opensAt', {
                time: formatDateTime(checkinOpensAt, timeZone),
              })
            : undefined
        }
        onPress={() => navigation.navigate('Checkin', { eventId: event.id })}
      />
    );
  }
  if (certificateId) {
    return (
      <ActionButton
        icon={Award}
        label={t('detail.viewCertificate')}
        onPress={() => openItem('certificate', certificateId)}
      />
    );
  }
  return <ActionButton variant="outline" {...findEventsAction} />;
}
