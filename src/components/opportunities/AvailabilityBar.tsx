import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/spacingScale';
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
  return (
    <View style={styles.bar}>
      <View style={styles.availability}>
        <ThemedText variant="labelStrong">{label}</ThemedText>
        <ProgressBar value={takenCount} max={capacity} label={label} />
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacingScale.gutter },
  availability: { flex: 6, gap: spacingScale.xs, paddingTop: spacingScale.md },
  action: { flex: 11 },
});
