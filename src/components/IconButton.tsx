import { View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import type { ForegroundColor } from '../theme/theme';
import {
  PressableSurface,
  type PressableSurfaceProps,
} from './PressableSurface';
import { ThemedIcon, type IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const MAX_BADGE_COUNT = 99;

export type IconButtonVariant =
  'plain' | 'floating' | 'header' | 'outline' | 'tinted';

const DEFAULT_COLORS: Record<IconButtonVariant, ForegroundColor> = {
  plain: 'text',
  floating: 'text',
  header: 'onFill',
  outline: 'text',
  tinted: 'brand',
};

interface IconButtonProps extends PressableSurfaceProps {
  icon: IconComponent;
  /** The accessible name. It should mention `badgeCount` when that is set. */
  label: string;
  variant?: IconButtonVariant;
  color?: ForegroundColor;
  isFilled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = DEFAULT_COLORS[variant],
  isFilled,
  badgeCount = 0,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <PressableSurface
      {...pressableProps}
      aria-label={label}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <ThemedIcon icon={icon} size={22} color={color} isFilled={isFilled} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <ThemedText
            variant="captionStrong"
            color="onFill"
            allowFontScaling={false}
            isLeftToRight
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </ThemedText>
        </View>
      )}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    width: controlSizes.touchTarget,
    height: controlSizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.full,
  },
  floating: { backgroundColor: colors.card },
  header: { backgroundColor: colors.headerControl },
  tinted: { backgroundColor: tones.brand.tint },
  outline: {
    width: controlSizes.height,
    borderRadius: cornerRadii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    top: 0,
    end: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadii.full,
    backgroundColor: tones.danger.fill,
  },
}));
