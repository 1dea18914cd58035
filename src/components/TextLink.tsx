import { StyleSheet } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { spacingScale } from '../theme/spacingScale';
import type { TextVariant } from '../theme/textStyles';
import type { ForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { BusyIndicator } from './BusyIndicator';
import { InlineIcon } from './InlineIcon';
import {
  PressableSurface,
  type PressableSurfaceProps,
} from './PressableSurface';
import type { IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface TextLinkProps extends PressableSurfaceProps {
  label: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  color?: ForegroundColor;
  variant?: TextVariant;
  maxFontSizeMultiplier?: number;
  isCentered?: boolean;
  isLoading?: boolean;
}

export function TextLink({
  label,
  icon,
  trailingIcon,
  color = 'brand',
  variant = 'label',
  maxFontSizeMultiplier,
  isCentered = false,
  isLoading = false,
  style,
  ...pressableProps
}: TextLinkProps) {
  const { foregroundColors } = useTheme();
  const foreground = pressableProps.disabled ? 'caption' : color;

  return (
    <PressableSurface
      {...pressableProps}
      aria-busy={isLoading}
      disabled={pressableProps.disabled || isLoading}
      style={[styles.link, style]}
    >
      {isLoading && <BusyIndicator color={foregroundColors[foreground]} />}
      {icon && !isLoading && <InlineIcon icon={icon} color={foreground} />}
      <ThemedText
        variant={variant}
        color={foreground}
        isCentered={isCentered}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {trailingIcon && <InlineIcon icon={trailingIcon} color={foreground} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    paddingVertical: spacingScale.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
