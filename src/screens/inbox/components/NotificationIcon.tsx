import { NOTIFICATION_ICONS } from '@damla/common/notificationIcons';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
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

const ICON_COMPONENTS = {
  Award,
  Banknote,
  CalendarClock,
  CalendarX,
  CircleCheck,
  CircleX,
  Droplet,
  Gift,
  HeartHandshake,
  Medal,
  Megaphone,
  ScanLine,
  ShieldX,
  Ticket,
  Undo2,
  UserPlus,
};

export function NotificationIcon({ type }: { type: NotificationType }) {
  const { name, tone } = NOTIFICATION_ICONS[type];

  return <IconDisc icon={ICON_COMPONENTS[name]} tone={tone} />;
}
