import type { ArtworkColors } from '@damla/common/artworkColors';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import Ticket from 'lucide-react-native/icons/ticket';
import Zap from 'lucide-react-native/icons/zap';
import type { BadgeCode } from '../../api/generated';
import type { TabRouteParams } from '../../routes';
import type { IconComponent } from '../ThemedIcon';

interface BadgeAppearance {
  icon: IconComponent;
  color: keyof ArtworkColors;
  /** The tab in which the user makes progress towards the badge. */
  tab: Exclude<keyof TabRouteParams, 'Me'>;
  isMeasuredInHours?: boolean;
}

export const BADGE_APPEARANCES: Record<BadgeCode, BadgeAppearance> = {
  first_step: { icon: Sprout, color: 'green', tab: 'Discover' },
  helping_hand: { icon: HandHeart, color: 'violet', tab: 'Discover' },
  lifeline: { icon: Droplet, color: 'rose', tab: 'Blood' },
  kind_shopper: { icon: ShoppingBag, color: 'green', tab: 'Give' },
  on_a_roll: { icon: Flame, color: 'amber', tab: 'Discover' },
  regular: { icon: Ticket, color: 'violet', tab: 'Events' },
  time_giver: {
    icon: Clock,
    color: 'rose',
    tab: 'Discover',
    isMeasuredInHours: true,
  },
  all_rounder: { icon: Shapes, color: 'amber', tab: 'Discover' },
  explorer: { icon: Compass, color: 'green', tab: 'Events' },
  unstoppable: { icon: Zap, color: 'amber', tab: 'Discover' },
  devoted: {
    icon: Hourglass,
    color: 'violet',
    tab: 'Discover',
    isMeasuredInHours: true,
  },
  changemaker: { icon: Crown, color: 'amber', tab: 'Events' },
};

/** False for a badge that a newer server has and this release cannot display. */
export function isKnownBadge(code: BadgeCode): boolean {
  return code in BADGE_APPEARANCES;
}
