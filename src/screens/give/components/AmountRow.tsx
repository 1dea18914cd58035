import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';

interface AmountRowProps {
  label: string;
  value: string;
  isEmphasised?: boolean;
}

export function AmountRow({ label, value, isEmphasised }: AmountRowProps) {
  const isStacked = useIsLargeText();

  return (
    <View accessible style={!isStacked && styles.row}>
      <ThemedText
        variant={isEmphasised ? 'labelStrong' : 'body'}
        color={isEmphasised ? 'text' : 'secondary'}
        style={styles.label}
      >
        {label}
      </ThemedText>
      <ThemedText variant="labelStrong" color={isEmphasised ? 'brand' : 'text'}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
  },
  label: { flexShrink: 1 },
});
