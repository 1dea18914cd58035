import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AwardResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { ListingCategoryIcon } from '../../../components/ListingCategoryIcon';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';
import { useIsLargeText } from '../../../theme/useIsLargeText';

export function AwardRow({ award }: { award: AwardResponse }) {
  const { t } = useTranslation('common');
  const { formatCalendarDate, formatHours, formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  // A line break must not separate the number from its unit.
  const hoursText = formatHours(award.hours).replaceAll(' ', '\u00a0');

  return (
    <ContentCard accessible style={styles.card}>
      {!isLargeText && <ListingCategoryIcon category={award.category} />}
      <View style={styles.texts}>
        <ThemedText variant="label">{award.title}</ThemedText>
        <ThemedText variant="caption" color="secondary">
          {award.organisationName}
        </ThemedText>
        <ThemedText variant="caption" color="caption">
          {`${formatCalendarDate(award.localDate, 'UTC', 'full')} · ${hoursText}`}
        </ThemedText>
      </View>
      <View role="img" aria-label={t('units.points', { count: award.points })}>
        <ThemedText
          variant="subheading"
          color="success"
          isLeftToRight
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {`+${formatNumber(award.points)}`}
        </ThemedText>
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1 },
});
