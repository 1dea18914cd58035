import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getImpactOverviewOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ContentCard } from '../../../components/ContentCard';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { useFormatters } from '../../../i18n/useFormatters';

export function AwardCard({ points }: { points: number }) {
  const { t } = useTranslation('checkin');
  const { formatLeftToRight, formatNumber } = useFormatters();
  const standing = useQuery(getImpactOverviewOptions()).data?.standing;
  // The check-in counts for today, even before the profile has been refetched.
  const streakDays = Math.max(useCurrentUser().streakDays, 1);

  const statistics = [
    {
      value: formatLeftToRight(`+${formatNumber(points)}`),
      label: t('result.points', { count: points }),
    },
    {
      value: formatNumber(streakDays),
      label: t('result.streak', { count: streakDays }),
    },
  ];
  if (standing) {
    statistics.push({
      value: formatLeftToRight(
        t('result.rank', { rank: formatNumber(standing.rank) }),
      ),
      label: t(standing.communityId ? 'result.inCommunity' : 'result.inCity'),
    });
  }

  return (
    <ContentCard>
      <StatisticsRow statistics={statistics} />
    </ContentCard>
  );
}
