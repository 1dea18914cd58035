import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import type { EventState } from '../../../components/events/eventState';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useFormatters } from '../../../i18n/useFormatters';

export function EventNotice({
  event,
  state,
}: {
  event: EventResponse;
  state: EventState;
}) {
  const { t } = useTranslation(['events', 'common']);
  const { formatDateTime } = useFormatters();
  const { registration, timeZone } = event;

  if (state === 'cancelled' || state === 'ended' || state === 'closed') {
    return (
      <NoticeBanner
        tone={state === 'cancelled' ? 'danger' : 'neutral'}
        message={t(`common:errors.event_${state}`)}
      />
    );
  }
  if (registration?.checkedInAt) {
    return (
      <NoticeBanner
        tone="success"
        title={t('notice.checkedIn')}
        message={formatDateTime(registration.checkedInAt, timeZone)}
      />
    );
  }
  if (registration?.waitlistPosition) {
    return (
      <NoticeBanner
        tone="warning"
        icon={Hourglass}
        title={t('notice.waitlistPosition', {
          position: registration.waitlistPosition,
        })}
        message={t('notice.waitlisted')}
      />
    );
  }
  return state === 'full' && !event.isStaff ? (
    <NoticeBanner icon={Hourglass} message={t('notice.full')} />
  ) : null;
}
