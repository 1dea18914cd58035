import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type RefObject } from 'react';
import { useTheme } from '../theme/useTheme';

/** `useScrollToTop` by itself animates even under reduced motion. */
export function useScrollToTopOnTabPress<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): void {
  const animated = !useTheme().isReducedMotion;
  const scrollableRef = useMemo(
    () => ({
      current: {
        scrollToTop: () => listRef.current?.scrollToTop({ animated }),
      },
    }),
    [animated, listRef],
  );
  useScrollToTop(scrollableRef);
}
