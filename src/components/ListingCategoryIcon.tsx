import type { Tone } from '@damla/common/palette';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sprout from 'lucide-react-native/icons/sprout';
import Tent from 'lucide-react-native/icons/tent';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Category } from '../api/generated';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './ThemedIcon';

const CATEGORY_ICONS: Record<Category, { icon: IconComponent; tone: Tone }> = {
  animals: { icon: PawPrint, tone: 'warning' },
  community: { icon: Users, tone: 'brand' },
  culture: { icon: Palette, tone: 'brand' },
  disaster_relief: { icon: Tent, tone: 'warning' },
  education: { icon: BookOpen, tone: 'brand' },
  environment: { icon: Sprout, tone: 'success' },
  food: { icon: Utensils, tone: 'success' },
  health: { icon: HeartPulse, tone: 'danger' },
};

export function ListingCategoryIcon({ category }: { category: Category }) {
  return <IconDisc {...CATEGORY_ICONS[category]} />;
}
