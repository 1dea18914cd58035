import type { Tone } from '@damla/common/palette';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { EventResponse } from '../../api/generated';
import type { IconComponent } from '../../components/ThemedIcon';

export const REFUSAL_EMBLEMS = {
  checkin_token_expired: { icon: TimerOff, tone: 'warning' },
  checkin_token_invalid: { icon: ShieldX, tone: 'danger' },
  checkin_token_revoked: { icon: Ban, tone: 'warning' },
  checkin_undone: { icon: Undo2, tone: 'warning' },
  event_cancelled: { icon: CalendarX, tone: 'danger' },
  nonce_reused: { icon: RefreshCw, tone: 'warning' },
  not_registered: { icon: TicketPlus, tone: 'brand' },
  other_event: { icon: CalendarSearch, tone: 'brand' },
  request_declined: { icon: UserX, tone: 'danger' },
  too_early: { icon: CalendarClock, tone: 'brand' },
  too_late: { icon: TimerOff, tone: 'warning' },
  unknown: { icon: CircleAlert, tone: 'danger' },
  waitlisted: { icon: Hourglass, tone: 'warning' },
} satisfies Record<string, { icon: IconComponent; tone: Tone }>;

export type Refusal = keyof typeof REFUSAL_EMBLEMS;

/** Refine the `status` of a scan that checked nobody in, with what `event` adds to it. */
export function getRefusal(
  status: string,
  event: EventResponse | undefined,
): Refusal {
  if (status === 'requested') {
    return event?.status === 'cancelled'
      ? 'event_cancelled'
      : 'request_declined';
  }
  if (
    status === 'not_registered' &&
    event?.registration?.status === 'waitlisted'
  ) {
    return 'waitlisted';
  }
  if (status === 'outside_checkin_window' && event) {
    return Date.now() < Date.parse(event.startAt) ? 'too_early' : 'too_late';
  }
  return status in REFUSAL_EMBLEMS ? (status as Refusal) : 'unknown';
}
