import { StyleSheet } from 'react-native';
import type { DonationResponse } from '../../../api/generated';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import type { TextVariant } from '../../../theme/textStyles';

interface DonationAmountProps {
  donation: DonationResponse;
  variant: TextVariant;
}

/** A pending donation has no amount yet. A rejected one shows its former amount, struck through. */
export function DonationAmount({ donation, variant }: DonationAmountProps) {
  const { formatMoney } = useFormatters();
  const { status, amount, returnedAmount, currency } = donation;
  if (status === 'pending') {
    return null;
  }

  return status === 'rejected' ? (
    <ThemedText variant={variant} color="caption" style={styles.rejected}>
      {formatMoney(returnedAmount, currency)}
    </ThemedText>
  ) : (
    <ThemedText variant={variant}>{formatMoney(amount, currency)}</ThemedText>
  );
}

const styles = StyleSheet.create({
  rejected: { textDecorationLine: 'line-through' },
});
