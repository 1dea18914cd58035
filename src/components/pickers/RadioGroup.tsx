import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/spacingScale';

/** A column of options of which one can be selected. `label` is its accessible name. */
export function RadioGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.sm },
});
