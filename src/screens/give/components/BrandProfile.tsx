import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BrandResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { InfoRow } from '../../../components/InfoRow';
import { Monogram } from '../../../components/Monogram';
import { Separator } from '../../../components/Separator';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { ChosenNgoRow } from './ChosenNgoRow';

export function BrandProfile({ brand }: { brand: BrandResponse }) {
  const { t } = useTranslation(['give', 'common']);
  const { formatPercent } = useFormatters();

  return (
    <>
      <View style={styles.heading}>
        <Monogram name={brand.name} imageUrl={brand.logoUrl} size={64} />
        <View style={styles.texts}>
          <ThemedText role="heading" variant="title">
            {brand.name}
          </ThemedText>
          <ThemedText color="caption">
            {t(`common:brandCategories.${brand.category}`)}
          </ThemedText>
        </View>
      </View>
      {brand.description !== '' && (
        <ThemedText color="secondary">{brand.description}</ThemedText>
      )}
      <ContentCard style={styles.facts}>
        <InfoRow
          icon={HandCoins}
          title={t('brand.rate', {
            rate: formatPercent(brand.donationRatePct),
          })}
          subtitle={t('brand.rateDetail', {
            share: formatPercent(brand.sharePct),
          })}
        />
        <Separator />
        <InfoRow
          icon={CalendarClock}
          title={t('brand.term', { count: brand.payoutTermDays })}
          subtitle={t('brand.termDetail')}
        />
        <Separator />
        <ChosenNgoRow />
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  texts: { flex: 1 },
  facts: { gap: spacingScale.md, marginVertical: spacingScale.xs },
});
