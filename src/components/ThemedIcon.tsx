import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import type { ForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

export type IconComponent = LucideIcon;

const DIRECTIONAL_ICONS = new Set<IconComponent>([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  ExternalLink,
  LogOut,
  Send,
  Undo2,
]);

export interface ThemedIconProps {
  icon: IconComponent;
  size?: number;
  color?: ForegroundColor;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. `DIRECTIONAL_ICONS` mirror in right-to-left layouts. */
export function ThemedIcon({
  icon: Icon,
  size = 20,
  color = 'text',
  strokeWidth = 2,
  isFilled = false,
}: ThemedIconProps) {
  const { foregroundColors, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.has(Icon);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Icon
        size={size}
        color={foregroundColors[color]}
        fill={isFilled ? foregroundColors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
