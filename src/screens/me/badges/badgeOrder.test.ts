import {
  createBadge,
  createEarnedBadge,
} from '../../../../dev/testing/routes/impact';
import { selectFeaturedBadges } from './badgeOrder';

const earnedBadges = ['first_step', 'lifeline', 'regular', 'explorer'].map(
  (code, index) =>
    createEarnedBadge(code, { earnedAt: `2027-01-0${index + 1}T10:00:00Z` }),
);
const getFeaturedCodes = badges =>
  selectFeaturedBadges(badges).map(badge => badge.code);

test('the newest badges precede the locked badge that is closest to its target', () => {
  const lockedBadges = [
    createBadge('changemaker', { progress: 500, target: 1000 }),
    createBadge('devoted', { progress: 38, target: 50 }),
  ];

  expect(getFeaturedCodes([...earnedBadges, ...lockedBadges])).toEqual([
    'explorer',
    'regular',
    'lifeline',
    'devoted',
  ]);
});

test('a complete collection features four earned badges', () => {
  expect(getFeaturedCodes(earnedBadges)).toHaveLength(4);
});
