import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { useTheme } from '../theme/useTheme';
import { BottomActionBar } from './BottomActionBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { NavigationBar } from './NavigationBar';
import { StatusBarScrim } from './StatusBarScrim';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

/** Measured from the bottom of the status bar. */
const COVER_HEIGHT = 162;
const SHORT_WINDOW_COVER_HEIGHT = 124;

interface CoverLayoutProps extends PropsWithChildren {
  /** Artwork that fills its parent. A tinted area is displayed without it. */
  cover?: ReactNode;
  hasPhoto?: boolean;
  /** Displayed in the bar once the cover has scrolled out of view. */
  title?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  background?: 'card' | 'page';
}

export function CoverLayout({
  cover,
  hasPhoto = false,
  title,
  actions,
  footer,
  onRefresh,
  background = 'card',
  children,
}: CoverLayoutProps) {
  const { colors, animationDuration } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh, {
    isUnderStatusBar: true,
  });
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barOpacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: animationDuration }),
  }));
  const coverHeight = useIsShortWindow()
    ? SHORT_WINDOW_COVER_HEIGHT
    : COVER_HEIGHT;
  const collapseOffset = coverHeight - cornerRadii.xl - controlSizes.height;
  const backgroundColor = colors[background];
  const paddingBottom = spacingScale.xl + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <FocusedStatusBar isOnDarkBackground={hasPhoto && !isCollapsed} />
      <View style={styles.bar}>
        <Animated.View style={[styles.barBackground, barOpacityStyle]} />
        <NavigationBar
          title={isCollapsed ? title : undefined}
          actions={actions}
          buttonVariant="floating"
        />
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // A view without a size, such as a hidden one, has no meaningful offset.
          if (layoutMeasurement.height > 0) {
            setIsCollapsed(contentOffset.y > collapseOffset);
          }
        }}
      >
        <View style={[styles.cover, { height: insets.top + coverHeight }]}>
          {cover}
          {hasPhoto && <StatusBarScrim />}
        </View>
        <View style={[styles.sheet, { backgroundColor, paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
      {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    start: 0,
    end: 0,
    pointerEvents: 'box-none',
  },
  barBackground: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  cover: { overflow: 'hidden', backgroundColor: tones.brand.tint },
  sheet: {
    gap: spacingScale.lg,
    marginTop: -cornerRadii.xl,
    padding: spacingScale.gutter,
    borderTopStartRadius: cornerRadii.xl,
    borderTopEndRadius: cornerRadii.xl,
  },
}));
