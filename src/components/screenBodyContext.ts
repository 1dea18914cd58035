import { createContext, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, ViewStyle } from 'react-native';
import { spacingScale } from '../theme/spacingScale';

interface ScreenBodyLayout extends Pick<ScrollViewProps, 'onScroll'> {
  contentPadding: ViewStyle;
  hasTabHeader: boolean;
}

export const ScreenBodyContext = createContext<ScreenBodyLayout>({
  contentPadding: { padding: spacingScale.gutter },
  hasTabHeader: false,
});

/** Null outside a scrollable layout. */
export const ScrollViewContext =
  createContext<RefObject<ScrollView | null> | null>(null);
