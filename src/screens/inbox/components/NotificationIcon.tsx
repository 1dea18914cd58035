import type { Tone } from '@damla/common/palette';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Droplet from 'lucide-react-native/icons/droplet';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Medal from 'lucide-react-native/icons/medal';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { NotificationType } from '../../../api/generated';
import { IconDisc } from '../../../components/IconDisc';
import type { IconComponent } from '../../../components/ThemedIcon';

const NOTIFICATION_ICONS: Record<
  NotificationType,
  { icon: IconComponent; tone: Tone }
> = {
  application_received: { icon: UserPlus, tone: 'brand' },
  application_accepted: { icon: CircleCheck, tone: 'success' },
  application_rejected: { icon: CircleX, tone: 'neutral' },
  application_withdrawn: { icon: Undo2, tone: 'neutral' },
  application_completed: { icon: Award, tone: 'success' },
  listing_changed: { icon: CalendarClock, tone: 'warning' },
  listing_cancelled: { icon: CalendarX, tone: 'warning' },
  listing_removed: { icon: ShieldX, tone: 'warning' },
  listing_announcement: { icon: Megaphone, tone: 'brand' },
  event_changed: { icon: CalendarClock, tone: 'warning' },
  event_cancelled: { icon: CalendarX, tone: 'warning' },
  event_removed: { icon: ShieldX, tone: 'warning' },
  event_reminder: { icon: CalendarClock, tone: 'brand' },
  event_announcement: { icon: Megaphone, tone: 'brand' },
  event_staff_assigned: { icon: ScanLine, tone: 'brand' },
  waitlist_promoted: { icon: Ticket, tone: 'success' },
  checkin_requested: { icon: ScanLine, tone: 'warning' },
  checkin_confirmed: { icon: CircleCheck, tone: 'success' },
  checkin_declined: { icon: CircleX, tone: 'warning' },
  checkin_undone: { icon: Undo2, tone: 'warning' },
  certificate_revoked: { icon: ShieldX, tone: 'warning' },
  blood_request_created: { icon: Droplet, tone: 'danger' },
  blood_request_changed: { icon: Droplet, tone: 'warning' },
  blood_request_fulfilled: { icon: HeartHandshake, tone: 'success' },
  blood_request_cancelled: { icon: Droplet, tone: 'neutral' },
  blood_request_expired: { icon: Droplet, tone: 'neutral' },
  blood_request_removed: { icon: ShieldX, tone: 'warning' },
  blood_response_received: { icon: HeartHandshake, tone: 'danger' },
  blood_response_withdrawn: { icon: Undo2, tone: 'warning' },
  donation_confirmed: { icon: Gift, tone: 'success' },
  donation_adjusted: { icon: Gift, tone: 'warning' },
  donation_rejected: { icon: Undo2, tone: 'neutral' },
  donation_paid_out: { icon: HeartHandshake, tone: 'success' },
  payout_sent: { icon: Banknote, tone: 'brand' },
  payout_received: { icon: Banknote, tone: 'success' },
  badge_earned: { icon: Medal, tone: 'warning' },
  organisation_verified: { icon: CircleCheck, tone: 'success' },
  organisation_unverified: { icon: ShieldX, tone: 'warning' },
  organisation_ownership_transferred: { icon: UserPlus, tone: 'brand' },
  grant_deadline_reminder: { icon: CalendarClock, tone: 'warning' },
};

export function NotificationIcon({ type }: { type: NotificationType }) {
  // A newer server can send a type that this release does not know.
  const discProps = NOTIFICATION_ICONS[type] ?? { icon: Bell };

  return <IconDisc {...discProps} />;
}
