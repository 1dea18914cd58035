import { View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { createThemedStyles } from '../theme/createThemedStyles';
import { shadowStyles } from '../theme/shadowStyles';
import { spacingScale } from '../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../theme/textStyles';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon, type IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import {
  useDisabledReason,
  type DisabledReasonProps,
} from './useDisabledReason';

interface FloatingActionButtonProps extends DisabledReasonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

export function FloatingActionButton({
  label,
  icon,
  onPress,
  ...reasonProps
}: FloatingActionButtonProps) {
  const styles = useStyles();
  const reason = useDisabledReason(reasonProps);
  const isDisabled = Boolean(reason);
  const color = isDisabled ? 'secondary' : 'onInverse';

  return (
    <PressableSurface
      aria-label={label}
      accessibilityHint={reason}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <ThemedIcon icon={icon} color={color} />
      <View style={styles.texts}>
        <ThemedText
          variant="subheading"
          color={color}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {label}
        </ThemedText>
        {isDisabled && (
          <ThemedText
            variant="caption"
            color={color}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {reason}
          </ThemedText>
        )}
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: controlSizes.height,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.xs,
    borderRadius: controlSizes.height / 2,
    backgroundColor: colors.text,
    ...shadowStyles.floating,
  },
  disabledButton: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.muted,
  },
  texts: { flexShrink: 1 },
}));
