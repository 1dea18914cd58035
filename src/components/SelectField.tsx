import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
import { FieldLayout, type FieldTexts } from './FieldLayout';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon, type IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useFieldStyles } from './useFieldStyles';

interface SelectFieldProps extends FieldTexts {
  value?: string;
  placeholder: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** A form field whose `onPress` opens a picker. */
export function SelectField({
  label,
  hint,
  error,
  value,
  placeholder,
  icon,
  onPress,
}: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  const isLargeText = useIsLargeText();
  const displayedText = value || placeholder;

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <PressableSurface
        aria-label={`${label}: ${displayedText}`}
        accessibilityHint={error || hint}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
      >
        {icon && !isLargeText && <ThemedIcon icon={icon} color="caption" />}
        <ThemedText
          variant="bodyLarge"
          color={value ? 'text' : 'caption'}
          style={styles.value}
        >
          {displayedText}
        </ThemedText>
        <ThemedIcon icon={ChevronDown} color="caption" />
      </PressableSurface>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacingScale.sm },
});
