import { PressableSurface } from '../../../components/PressableSurface';
import { type IconComponent, ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { controlSizes } from '../../../theme/controlSizes';
import { cornerRadii } from '../../../theme/cornerRadii';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { shadowStyles } from '../../../theme/shadowStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  isLabelHidden?: boolean;
  trailingIcon?: IconComponent;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  isLabelHidden = false,
  trailingIcon,
  onPress,
}: ToolbarButtonProps) {
  const styles = useStyles();

  return (
    <PressableSurface
      aria-label={label}
      style={styles.button}
      onPress={onPress}
    >
      <ThemedIcon icon={icon} size={18} color="brand" />
      {!isLabelHidden && (
        <ThemedText
          variant="label"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </ThemedText>
      )}
      {trailingIcon && <ThemedIcon icon={trailingIcon} size={16} />}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    ...shadowStyles.raised,
    flexShrink: 1,
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    borderRadius: cornerRadii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
