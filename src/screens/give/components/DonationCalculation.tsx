import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DonationDetailResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Separator } from '../../../components/Separator';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { AmountRow } from './AmountRow';

export function DonationCalculation({
  donation,
}: {
  donation: DonationDetailResponse;
}) {
  const { t } = useTranslation('give');
  const { formatMoney, formatPercent } = useFormatters();
  const { commission, currency } = donation;
  if (commission === null || donation.status === 'rejected') {
    return null;
  }
  const isReduced = Number(donation.returnedAmount) > 0;

  return (
    <>
      <SectionHeader title={t('donation.calculation')} />
      <ContentCard style={styles.card}>
        <AmountRow
          label={t(
            isReduced
              ? 'donation.commissionAfterReturn'
              : 'donation.commission',
          )}
          value={formatMoney(commission, currency)}
        />
        <AmountRow
          label={t('donation.share')}
          value={formatPercent(donation.sharePct)}
        />
        <Separator />
        <AmountRow
          isEmphasised
          label={t('donation.amount')}
          value={formatMoney(donation.amount, currency)}
        />
        <AmountRow
          label={t('donation.cost')}
          value={formatMoney(0, currency)}
        />
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm },
});
