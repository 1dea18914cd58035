import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { getEventState } from '../../../components/events/eventState';
import { StatusTag } from '../../../components/StatusTag';

const LOW_SEAT_COUNT = 10;

export function EventStateTag({ event }: { event: EventResponse }) {
  const { t } = useTranslation('events');
  const state = getEventState(event, Date.now());

  switch (state) {
    case 'open':
      return (
        <StatusTag
          tone={event.freeSeatCount <= LOW_SEAT_COUNT ? 'warning' : 'neutral'}
          label={t('seatsLeft', { count: event.freeSeatCount })}
        />
      );
    case 'registered':
    case 'checkedIn':
      return (
        <StatusTag tone="success" icon={Check} label={t(`states.${state}`)} />
      );
    case 'waitlisted':
      return (
        <StatusTag
          tone="warning"
          icon={Hourglass}
          label={t('states.waitlisted')}
        />
      );
    default:
      return (
        <StatusTag
          tone={state === 'cancelled' ? 'danger' : 'neutral'}
          label={t(`states.${state}`)}
        />
      );
  }
}
