import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { BottomActionBar } from './BottomActionBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { NavigationBar, type NavigationBarProps } from './NavigationBar';
import { ScreenBody, type ScrollOptions } from './ScreenBody';
import { Separator } from './Separator';

interface ScreenLayoutProps
  extends NavigationBarProps, ScrollOptions, PropsWithChildren {
  footer?: ReactNode;
  /** False lets the keyboard cover `footer`, which leaves room for search results. */
  isFooterSticky?: boolean;
  background?: 'page' | 'card';
}

export function ScreenLayout({
  footer,
  isFooterSticky,
  background = 'page',
  isScrollable,
  onRefresh,
  children,
  ...barProps
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <FocusedStatusBar />
      <NavigationBar {...barProps} />
      <Separator style={!isScrolled && styles.hiddenSeparator} />
      <ScreenBody
        isScrollable={isScrollable}
        onRefresh={onRefresh}
        topInset={spacingScale.sm}
        bottomInset={footer ? 0 : insets.bottom}
        footerHeight={footer ? footerHeight : 0}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      >
        {children}
      </ScreenBody>
      {footer ? (
        <BottomActionBar
          isSticky={isFooterSticky}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </BottomActionBar>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hiddenSeparator: { opacity: 0 },
});
