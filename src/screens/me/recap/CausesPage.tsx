import type { ArtworkColors } from '@damla/common/artworkColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category, RecapResponse } from '../../../api/generated';
import { getDiscStyle } from '../../../components/discStyle';
import { InfoRow } from '../../../components/InfoRow';
import { Monogram } from '../../../components/Monogram';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { useTheme } from '../../../theme/useTheme';
import { DonutChart } from './DonutChart';
import { RecapPage } from './RecapPage';

const CATEGORY_COLORS: Record<Category, keyof ArtworkColors> = {
  animals: 'amber',
  community: 'violet',
  culture: 'orchid',
  disaster_relief: 'slate',
  education: 'azure',
  environment: 'leaf',
  food: 'teal',
  health: 'rose',
};

export function CausesPage({ recap }: { recap: RecapResponse }) {
  const { t } = useTranslation(['me', 'common']);
  const { artwork } = useTheme();
  const { formatHours, formatNumber, formatPercent } = useFormatters();
  const { topOrganisation } = recap;
  const segments = recap.categories.map(({ category, hours }) => ({
    label: t(`common:categories.${category}`),
    color: artwork[CATEGORY_COLORS[category] ?? 'slate'],
    fraction: hours / recap.hours,
  }));

  return (
    <RecapPage
      title={t('recap.causesTitle')}
      footer={
        topOrganisation && (
          <InfoRow
            leading={<Monogram name={topOrganisation.name} />}
            title={topOrganisation.name}
            subtitle={t('recap.topOrganisation', {
              hours: formatHours(topOrganisation.hours),
            })}
          />
        )
      }
    >
      <DonutChart
        segments={segments}
        value={formatNumber(recap.hours, 1)}
        label={t('statistics.hours')}
      />
      <View style={styles.legend}>
        {segments.map(({ label, color, fraction }) => (
          <InfoRow
            key={label}
            leading={
              <View style={getDiscStyle(spacingScale.md, 'circle', color)} />
            }
            title={label}
            trailing={
              <ThemedText color="secondary">
                {formatPercent(Math.round(fraction * 100))}
              </ThemedText>
            }
          />
        ))}
      </View>
    </RecapPage>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacingScale.xs },
});
