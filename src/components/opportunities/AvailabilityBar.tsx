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
      <View style={[styles.availability, !isStacked && styles.rowAvailability]}>
        <ThemedText variant="labelStrong">{label}</ThemedText>
        <ProgressBar value={takenCount} max={capacity} />
      </View>
      <View style={!isStacked && styles.rowAction}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.gutter },
  column: { gap: spacingScale.md },
  availability: { gap: spacingScale.xs },
  rowAvailability: { flex: 6, paddingTop: spacingScale.md },
  rowAction: { flex: 11 },
});
