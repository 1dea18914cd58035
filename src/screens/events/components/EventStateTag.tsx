import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { EventState } from '../../../components/events/eventState';
import { StatusTag } from '../../../components/StatusTag';

const LOW_SEAT_COUNT = 10;

interface EventStateTagProps {
  state: EventState;
  freeSeatCount: number;
}

export function EventStateTag({ state, freeSeatCount }: EventStateTagProps) {
  const { t } = useTranslation('events');

  switch (state) {
    case 'open':
      return (
        <StatusTag
          tone={freeSeatCount <= LOW_SEAT_COUNT ? 'warning' : 'neutral'}
          label={t('seatsLeft', { count: freeSeatCount })}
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
