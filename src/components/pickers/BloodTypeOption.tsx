import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { BloodType } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { cornerRadii } from '../../theme/cornerRadii';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacingScale } from '../../theme/spacingScale';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { PressableSurface } from '../PressableSurface';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

interface BloodTypeOptionProps {
  bloodType: BloodType;
  isSelected: boolean;
  onPress: () => void;
}

export function BloodTypeOption({
  bloodType,
  isSelected,
  onPress,
}: BloodTypeOptionProps) {
  const { formatBloodType, formatSpokenBloodType } = useFormatters();
  const isLargeText = useIsLargeText();
  const styles = useStyles();

  return (
    <PressableSurface
      role="radio"
      aria-label={formatSpokenBloodType(bloodType)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isLargeText && styles.halfWidthOption,
        isSelected && styles.selectedOption,
      ]}
    >
      <ThemedText variant="heading" color={isSelected ? 'brand' : 'text'}>
        {formatBloodType(bloodType)}
      </ThemedText>
      {isSelected && (
        <View style={styles.indicator}>
          <ThemedIcon icon={Check} size={12} strokeWidth={3} color="onFill" />
        </View>
      )}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  option: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  halfWidthOption: { minWidth: '40%' },
  selectedOption: {
    borderColor: tones.brand.accent,
    backgroundColor: tones.brand.tint,
  },
  indicator: {
    position: 'absolute',
    top: -spacingScale.xs,
    end: -spacingScale.xs,
    padding: spacingScale.xs,
    borderRadius: cornerRadii.full,
    backgroundColor: tones.brand.fill,
  },
}));
