import { useQuery } from '@tanstack/react-query';
import type { LeaderboardPeriod } from '../../../api/generated';
import {
  getCityLeaderboardOptions,
  getCommunitiesLeaderboardOptions,
  getMemberLeaderboardOptions,
} from '../../../api/generated/@tanstack/react-query.gen';

/** `scope` is `city`, `communities`, or the id of the community whose members are ranked. */
export function useLeaderboard(scope: string, period: LeaderboardPeriod) {
  const query = { period };
  const cityQuery = useQuery({
    ...getCityLeaderboardOptions({ query }),
    enabled: scope === 'city',
  });
  const communitiesQuery = useQuery({
    ...getCommunitiesLeaderboardOptions({ query }),
    enabled: scope === 'communities',
  });
  const membersQuery = useQuery({
    ...getMemberLeaderboardOptions({ query, path: { community_id: scope } }),
    enabled: scope !== 'city' && scope !== 'communities',
  });

  switch (scope) {
    case 'city':
      return cityQuery;
    case 'communities':
      return communitiesQuery;
    default:
      return membersQuery;
  }
}
