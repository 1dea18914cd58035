import { useIsOnline } from '@damla/common/api/useIsOnline';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { BadgeResponse } from '../../api/generated';
import {
  listBadgesOptions,
  markBadgeCelebratedMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useIsAppFocused } from '../../utils/useIsAppFocused';
import { useBadges } from './useBadges';

/** Return each new badge in turn. A badge counts as celebrated as soon as it is returned. */
export function useBadgeCelebration() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAppFocused = useIsAppFocused();
  const isScreenFocused = useIsFocused();
  const { data: badges } = useBadges();
  const [displayedBadge, setDisplayedBadge] = useState<BadgeResponse | null>(
    null,
  );
  const { mutate: markCelebrated } = useMutation({
    ...markBadgeCelebratedMutation(),
    meta: { isErrorHandled: true },
    onMutate: ({ path }) =>
      queryClient.setQueryData(
        listBadgesOptions().queryKey,
        page =>
          page && {
            ...page,
            items: page.items.map(badge =>
              badge.code === path.code ? { ...badge, isNew: false } : badge,
            ),
          },
      ),
  });
  const nextBadge =
    isOnline && isAppFocused && isScreenFocused && !displayedBadge
      ? badges?.find(badge => badge.isNew)
      : undefined;

  useEffect(() => {
    if (nextBadge) {
      setDisplayedBadge(nextBadge);
      markCelebrated({ path: { code: nextBadge.code } });
    }
  }, [markCelebrated, nextBadge]);

  return { badge: displayedBadge, dismissBadge: () => setDisplayedBadge(null) };
}
