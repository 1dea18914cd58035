import { useTranslation } from 'react-i18next';
import type { LeaderboardEntry } from '../../../api/generated';

/** Return the accessible name of `entry`. */
export function useEntryLabel({
  rank,
  name,
  points,
}: LeaderboardEntry): string {
  const { t } = useTranslation(['me', 'common']);
  return t('leaderboard.entry', {
    rank,
    name,
    points: t('common:units.points', { count: points }),
  });
}
