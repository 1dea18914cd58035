import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { InlineIcon } from './InlineIcon';
import {
  PressableSurface,
  type PressableSurfaceProps,
} from './PressableSurface';
import type { IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const CHIP_HEIGHT = 38;

interface ChoiceChipProps extends Omit<PressableSurfaceProps, 'style'> {
  label: string;
  isSelected?: boolean;
  /** A tick replaces it while the chip is selected. */
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** `button` is for a chip that opens a picker. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function ChoiceChip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'checkbox',
  ...pressableProps
}: ChoiceChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'secondary';
  const leadingIcon = isSelected ? Check : icon;

  return (
    <PressableSurface
      {...pressableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchTarget, pressableProps.disabled && styles.disabled]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leadingIcon && <InlineIcon icon={leadingIcon} color={color} />}
        <ThemedText variant="label" color={color} style={styles.label}>
          {label}
        </ThemedText>
        {trailingIcon && <InlineIcon icon={trailingIcon} color={color} />}
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: (controlSizes.touchTarget - CHIP_HEIGHT) / 2,
  },
  disabled: { opacity: 0.5 },
  chip: {
    minWidth: controlSizes.touchTarget,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacingScale.xs,
    borderRadius: cornerRadii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: {
    borderColor: tones.brand.text,
    backgroundColor: tones.brand.tint,
  },
  label: { flexShrink: 1 },
}));
