import { CATEGORY_TONES } from '@damla/common/categoryTones';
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

const CATEGORY_ICONS: Record<Category, IconComponent> = {
  animals: PawPrint,
  community: Users,
  culture: Palette,
  disaster_relief: Tent,
  education: BookOpen,
  environment: Sprout,
  food: Utensils,
  health: HeartPulse,
};

export function ListingCategoryIcon({ category }: { category: Category }) {
  return (
    <IconDisc
      icon={CATEGORY_ICONS[category] ?? CATEGORY_ICONS.community}
      tone={CATEGORY_TONES[category]}
    />
  );
}
