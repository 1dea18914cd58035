import { getRaisedAmount } from '@damla/common/giving';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DonationTotals } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { Separator } from '../../../components/Separator';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { AmountRow } from './AmountRow';

export function DonationTotalsCard({ totals }: { totals: DonationTotals }) {
  const { t } = useTranslation('give');
  const { formatMoney } = useFormatters();
  const { currency, confirmed, paidOut, returned } = totals;

  return (
    <ContentCard style={styles.card}>
      <View accessible>
        <ThemedText variant="caption" color="caption">
          {t('donations.total', { currency })}
        </ThemedText>
        <ThemedText variant="headline" color="brand">
          {formatMoney(getRaisedAmount(totals), currency)}
        </ThemedText>
      </View>
      <AmountRow
        label={t('donations.delivered')}
        value={formatMoney(paidOut, currency)}
      />
      <AmountRow
        label={t('donations.onTheWay')}
        value={formatMoney(confirmed, currency)}
      />
      {Number(returned) > 0 && (
        <>
          <Separator />
          <ThemedText variant="caption" color="caption">
            {t('donations.returnedNote', {
              amount: formatMoney(returned, currency),
            })}
          </ThemedText>
        </>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm },
});
