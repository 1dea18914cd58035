import type { BadgeResponse } from '../../../api/generated';

export const FEATURED_BADGE_COUNT = 4;

/** Split `badges` into the earned, newest first, and the locked, closest to their target first. */
export function groupBadges(badges: BadgeResponse[]) {
  const getEarnedTime = (badge: BadgeResponse) =>
    Date.parse(badge.earnedAt ?? '');
  const getProgressRatio = (badge: BadgeResponse) =>
    badge.progress / badge.target;

  return {
    earned: badges
      .filter(badge => badge.earnedAt)
      .sort((first, second) => getEarnedTime(second) - getEarnedTime(first)),
    locked: badges
      .filter(badge => !badge.earnedAt)
      .sort(
        (first, second) => getProgressRatio(second) - getProgressRatio(first),
      ),
  };
}

/** Return the newest earned badges, followed by at least one locked badge if any remains. */
export function selectFeaturedBadges(
  badges: BadgeResponse[],
  badgeCount = FEATURED_BADGE_COUNT,
): BadgeResponse[] {
  const { earned, locked } = groupBadges(badges);
  const earnedCount = badgeCount - Math.min(locked.length, 1);
  return [...earned.slice(0, earnedCount), ...locked].slice(0, badgeCount);
}
