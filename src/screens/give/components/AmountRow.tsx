import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';

interface AmountRowProps {
  label: string;
  value: string;
  isEmphasised?: boolean;
}

export function AmountRow({ label, value, isEmphasised }: AmountRowProps) {
  return (
    <View accessible style={styles.row}>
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
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
  },
  label: { flexShrink: 1 },
});
