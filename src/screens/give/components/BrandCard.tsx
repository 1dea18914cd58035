import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BrandResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { Monogram } from '../../../components/Monogram';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

interface BrandCardProps {
  brand: BrandResponse;
  layout: 'tile' | 'row';
}

export function BrandCard({ brand, layout }: BrandCardProps) {
  const { t } = useTranslation(['give', 'common']);
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const rateTag = (
    <StatusTag
      tone="success"
      label={t('brands.givesUpTo', {
        rate: formatPercent(brand.maxDonationRatePct),
      })}
      style={isNarrow && styles.stackedTag}
    />
  );

  return (
    <ContentCard
      style={layout === 'row' && !isLargeText ? styles.row : styles.tile}
      onPress={() => navigation.navigate('BrandDetail', { brandId: brand.id })}
    >
      <Monogram name={brand.name} imageUrl={brand.logoUrl} />
      <View style={styles.texts}>
        <ThemedText variant="subheading" numberOfLines={2}>
          {brand.name}
        </ThemedText>
        <ThemedText variant="caption" color="caption">
          {t(`common:brandCategories.${brand.category}`)}
        </ThemedText>
        {isNarrow && rateTag}
      </View>
      {!isNarrow && <View>{rateTag}</View>}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacingScale.sm, padding: spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  stackedTag: { marginTop: spacingScale.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
