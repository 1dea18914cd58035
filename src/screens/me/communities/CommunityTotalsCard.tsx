import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCommunityTotalsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { ContentCard } from '../../../components/ContentCard';
import { QueryFallback } from '../../../components/QueryFallback';
import { Skeleton } from '../../../components/Skeleton';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { HeroCard } from '../components/HeroCard';

const TOTAL_NAMES = ['points', 'monthPoints', 'hours'] as const;

export function CommunityTotalsCard({ communityId }: { communityId: string }) {
  const { t } = useTranslation('communities');
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const totalsQuery = useQuery(
    getCommunityTotalsOptions({ path: { community_id: communityId } }),
  );
  const totals = totalsQuery.data;
  if (!totals) {
    return (
      <QueryFallback
        query={totalsQuery}
        skeleton={<Skeleton height={136} radius={cornerRadii.xl} />}
      />
    );
  }

  return (
    <HeroCard style={styles.card}>
      <ThemedText role="heading" variant="subheading" color="onFill" isCentered>
        {t('totals.title')}
      </ThemedText>
      <ContentCard variant="raised" style={!isLargeText && styles.statistics}>
        <StatisticsRow
          statistics={TOTAL_NAMES.map(name => ({
            value: formatNumber(totals[name], 0),
            label: t(`totals.${name}`),
          }))}
        />
      </ContentCard>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.md,
    padding: spacingScale.sm,
    paddingTop: spacingScale.md,
  },
  statistics: { paddingHorizontal: spacingScale.xs },
});
