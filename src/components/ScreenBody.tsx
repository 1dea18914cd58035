import { useMemo, type PropsWithChildren, useRef } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacingScale } from '../theme/spacingScale';
import { ScreenBodyContext, ScrollViewContext } from './screenBodyContext';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

/** Keeps the focused field's bottom edge and error message above the keyboard. */
const CARET_CLEARANCE = 56;

export interface ScrollOptions {
  /** Leave unset when the child scrolls by itself, as `PaginatedList` does. */
  isScrollable?: boolean;
  /** Enables pull to refresh. Requires `isScrollable`. */
  onRefresh?: RefreshHandler;
}

interface ScreenBodyProps
  extends ScrollOptions, Pick<ScrollViewProps, 'onScroll'>, PropsWithChildren {
  topInset?: number;
  bottomInset?: number;
  footerHeight?: number;
  hasTabHeader?: boolean;
}

/** The content area of a layout. A nested list reads its padding from `ScreenBodyContext`. */
export function ScreenBody({
  isScrollable = false,
  onRefresh,
  topInset = 0,
  bottomInset = 0,
  footerHeight = 0,
  hasTabHeader = false,
  onScroll,
  children,
}: ScreenBodyProps) {
  const refreshControl = useRefreshControl(onRefresh, { hasTabHeader });
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const body = useMemo(
    () => ({
      hasTabHeader,
      onScroll,
      contentPadding: {
        paddingTop: topInset,
        paddingBottom: bottomInset + spacingScale.xl,
        paddingHorizontal: spacingScale.gutter,
      },
    }),
    [hasTabHeader, onScroll, topInset, bottomInset],
  );

  if (!isScrollable) {
    return <ScreenBodyContext value={body}>{children}</ScreenBodyContext>;
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll}
      contentContainerStyle={[styles.content, body.contentPadding]}
    >
      <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacingScale.lg },
});
