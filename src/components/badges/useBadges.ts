import { useQuery } from '@tanstack/react-query';
import type { BadgeResponse, ListBadgesResponse } from '../../api/generated';
import { listBadgesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { isKnownBadge } from './badgeAppearance';

function selectKnownBadges(page: ListBadgesResponse): BadgeResponse[] {
  return page.items.filter(badge => isKnownBadge(badge.code));
}

export function useBadges() {
  return useQuery({ ...listBadgesOptions(), select: selectKnownBadges });
}
