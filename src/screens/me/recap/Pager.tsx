import { Children, type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { useIsShortWindow } from '../../../theme/useIsShortWindow';
import { useTheme } from '../../../theme/useTheme';
import { PagerControls } from './PagerControls';

const PAGE_GAP = spacingScale.gutter;
const DRAG_THRESHOLD = 12;
/** A released page selects the index that its velocity would reach in this time. */
const MOMENTUM_SECONDS = 0.25;

/** Swipeable pages. A paging ScrollView reports different right-to-left offsets on each platform. */
export function Pager({ children }: PropsWithChildren) {
  const { animationDuration, direction } = useTheme();
  const isShortWindow = useIsShortWindow();
  const isPageTall = useIsNarrowLayout() || isShortWindow;
  const pages = Children.toArray(children);
  const lastIndex = pages.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, lastIndex);
  const [pageWidth, setPageWidth] = useState(0);
  const offsetPerPage = (pageWidth + PAGE_GAP) * (direction === 'rtl' ? 1 : -1);
  const position = useSharedValue(0);
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * offsetPerPage }],
  }));

  useEffect(() => {
    position.set(withTiming(index, { duration: animationDuration }));
  }, [animationDuration, index, position]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      position.set(clamp(index + translationX / offsetPerPage, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const pageCount = Math.round(
        (translationX + velocityX * MOMENTUM_SECONDS) / offsetPerPage,
      );
      const newIndex = clamp(index + Math.sign(pageCount), 0, lastIndex);
      position.set(withTiming(newIndex, { duration: animationDuration }));
      scheduleOnRN(setSelectedIndex, newIndex);
    });

  const controls = (
    <PagerControls
      index={index}
      pageCount={pages.length}
      onChange={setSelectedIndex}
    />
  );

  // Beneath a tall page, the controls would be off screen.
  return (
    <>
      {isPageTall && controls}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View style={styles.viewport}>
          <Animated.View
            onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
            style={[styles.track, trackStyle]}
          >
            {Children.map(pages, (page, pageIndex) => (
              <View aria-hidden={pageIndex !== index} style={styles.page}>
                {page}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {!isPageTall && controls}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    overflow: 'hidden',
    marginHorizontal: -spacingScale.gutter,
    paddingHorizontal: spacingScale.gutter,
  },
  track: { flexGrow: 1, flexDirection: 'row', gap: PAGE_GAP },
  page: { width: '100%' },
});
