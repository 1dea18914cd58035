import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/spacingScale';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { ProgressBar } from '../ProgressBar';
import { ThemedText } from '../ThemedText';

interface AvailabilityBarProps extends PropsWithChildren {
  label: string;
  takenCount: number;
  capacity: number;
}

/** How full a listing or event is, beside its main action. */
export function AvailabilityBar({
  label,
  takenCount,
  capacity,
  children,
}: AvailabilityBarProps) {
  const isStacked = useIsNarrowLayout();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View
        style={isStacked ? styles.stackedAvailability : styles.rowAvailability}
      >
        <ThemedText variant="labelStrong">{label}</ThemedText>
        <View style={isStacked && styles.stackedBar}>
          <ProgressBar value={takenCount} max={capacity} />
        </View>
      </View>
      <View style={!isStacked && styles.rowAction}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.gutter },
  column: { gap: spacingScale.md },
  stackedAvailability: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.md,
  },
  stackedBar: { flexGrow: 1, minWidth: 64 },
  rowAvailability: {
    flex: 6,
    gap: spacingScale.xs,
    paddingTop: spacingScale.md,
  },
  rowAction: { flex: 11 },
});
