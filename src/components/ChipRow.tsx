import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacingScale } from '../theme/spacingScale';

interface ChipRowProps extends ViewProps {
  /** One line that scrolls across the screen's gutters, instead of wrapping. */
  isScrollable?: boolean;
}

/** A row of chips, tags or small cards. */
export function ChipRow({
  isScrollable = false,
  style,
  ...viewProps
}: ChipRowProps) {
  if (!isScrollable) {
    return <View {...viewProps} style={[styles.wrappingRow, style]} />;
  }

  return (
    <ScrollView
      {...viewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    />
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.sm,
    rowGap: spacingScale.xs,
  },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacingScale.gutter,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
  },
});
