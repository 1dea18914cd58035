import { View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { PressableSurface } from './PressableSurface';
import { ThemedText } from './ThemedText';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  'aria-label': accessibleName,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={accessibleName} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <ThemedText
              variant="label"
              color={isSelected ? 'onFill' : 'secondary'}
              isCentered
            >
              {option.label}
            </ThemedText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: cornerRadii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: controlSizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacingScale.sm,
    borderRadius: cornerRadii.md,
  },
  selectedSegment: { backgroundColor: tones.brand.fill },
}));
