import { ScrollView, View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../theme/textStyles';
import { PressableSurface } from './PressableSurface';
import { tabListProps } from './tabListProps';
import { ThemedText } from './ThemedText';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

/** Scrolls when its labels do not fit on one line. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  'aria-label': accessibleName,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View {...tabListProps} aria-label={accessibleName} style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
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
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {option.label}
              </ThemedText>
            </PressableSurface>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: cornerRadii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segments: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: controlSizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacingScale.sm,
    borderRadius: cornerRadii.md,
  },
  selectedSegment: { backgroundColor: tones.brand.fill },
}));
