import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GivingSummaryResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { Separator } from '../../../components/Separator';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { TextLink } from '../../../components/TextLink';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { ChosenNgoRow } from './ChosenNgoRow';

const UNKNOWN_VALUE = '–';

export function GivingSummaryCard({
  summary,
}: {
  summary?: GivingSummaryResponse;
}) {
  const { t } = useTranslation(['give', 'common']);
  const { formatNumber, formatCompactMoney } = useFormatters();
  const navigation = useNavigation();

  function formatTotal(name: 'confirmed' | 'paidOut'): string {
    const totals = summary?.totals.at(0);
    if (!totals) {
      return summary ? formatNumber(0) : UNKNOWN_VALUE;
    }
    return formatCompactMoney(Number(totals[name]), totals.currency);
  }

  return (
    <ContentCard variant="raised" style={styles.card}>
      <ChosenNgoRow />
      <Separator />
      <StatisticsRow
        statistics={[
          {
            label: t('common:donationStages.pending'),
            value: summary ? formatNumber(summary.pendingCount) : UNKNOWN_VALUE,
          },
          {
            label: t('common:donationStages.confirmed'),
            value: formatTotal('confirmed'),
          },
          {
            label: t('common:donationStages.paid_out'),
            value: formatTotal('paidOut'),
          },
        ]}
      />
      {summary && summary.totals.length > 1 && (
        <TextLink
          label={t('home.otherCurrencies')}
          style={styles.link}
          onPress={() => navigation.navigate('DonationList')}
        />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  link: { alignSelf: 'center', marginVertical: -spacingScale.sm },
});
