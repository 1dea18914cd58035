import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { FEATURED_BADGE_COUNT } from './badgeOrder';

export function useBadgeColumnCount({
  isCompact,
}: {
  isCompact: boolean;
}): number {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();

  if (isLargeText) {
    return 2;
  }
  return isCompact && !isNarrow ? FEATURED_BADGE_COUNT : 3;
}
