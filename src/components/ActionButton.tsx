import type { Tone } from '@damla/common/palette';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useTheme } from '../theme/useTheme';
import { BusyIndicator } from './BusyIndicator';
import { getButtonColors, type ActionButtonVariant } from './buttonColors';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon, type IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import {
  useDisabledReason,
  type DisabledReasonProps,
} from './useDisabledReason';

export interface ActionButtonProps extends DisabledReasonProps {
  label: string;
  onPress: () => void;
  variant?: ActionButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isLoading?: boolean;
  /** For a reason that is already visible. Otherwise set `disabledReason`. */
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'solid',
  tone = 'brand',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  requiresNetwork,
  'aria-label': accessibleName = label,
  style,
}: ActionButtonProps) {
  const theme = useTheme();
  const reason = useDisabledReason({ disabledReason, requiresNetwork });
  const isUnavailable = isDisabled || Boolean(reason);
  const { foreground, ...surfaceColors } = getButtonColors(theme, {
    variant,
    tone,
    isDisabled: isUnavailable,
  });
  const isLargeText = useIsLargeText();
  const isSmall = size === 'small';
  const iconSize = isSmall ? 18 : 20;

  return (
    <View style={[styles.container, style]}>
      <PressableSurface
        aria-label={accessibleName}
        aria-busy={isLoading}
        accessibilityHint={reason}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[styles.button, isSmall && styles.smallButton, surfaceColors]}
      >
        {isLoading && (
          <BusyIndicator color={theme.foregroundColors[foreground]} />
        )}
        {icon && !isLoading && !isLargeText && (
          <ThemedIcon icon={icon} size={iconSize} color={foreground} />
        )}
        <ThemedText
          variant={isSmall ? 'labelStrong' : 'subheading'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </ThemedText>
        {trailingIcon && (
          <ThemedIcon icon={trailingIcon} size={iconSize} color={foreground} />
        )}
      </PressableSurface>
      {reason ? (
        <ThemedText variant="caption" color="secondary" isCentered>
          {reason}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.xs },
  button: {
    minHeight: controlSizes.height,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.lg,
    borderWidth: 1,
  },
  smallButton: {
    minHeight: controlSizes.touchTarget,
    borderRadius: cornerRadii.md,
  },
  label: { flexShrink: 1 },
});
