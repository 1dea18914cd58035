import { useTranslation } from 'react-i18next';
import type { LeaderboardEntry } from '../../../api/generated';

/** Return a function that formats the accessible name of an entry. */
export function useEntryLabelFormatter(): (entry: LeaderboardEntry) => string {
  const { t } = useTranslation(['me', 'common']);
  return ({ rank, name, points }) =>
    t('leaderboard.entry', {
      rank,
      name,
      points: t('common:units.points', { count: points }),
    });
}
