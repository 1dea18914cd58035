import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import type { BadgeCode } from '../../api/generated';
import { useTheme } from '../../theme/useTheme';
import { BadgeArtwork } from './BadgeArtwork';

const CONFETTI_COUNT = 18;
const BADGE_SIZE_RATIO = 0.62;
const ENTRY_ROTATION_DEGREES = -60;
const ENTRY_SPRING = { duration: 700, dampingRatio: 0.55 };

export function BadgeWithConfetti({
  code,
  size,
}: {
  code: BadgeCode;
  size: number;
}) {
  const { artwork, isReducedMotion } = useTheme();
  const colors = [
    artwork.gold,
    artwork.rose,
    artwork.leafLight,
    artwork.violet,
  ];
  const entryProgress = useSharedValue(isReducedMotion ? 1 : 0);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: entryProgress.get() },
      { rotate: `${(1 - entryProgress.get()) * ENTRY_ROTATION_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    entryProgress.set(withSpring(1, ENTRY_SPRING));
  }, [entryProgress]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.container, { width: size, height: size }, entryStyle]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={styles.confetti}
      >
        {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
          <Rect
            key={index}
            width={index % 2 ? 3 : 6}
            height={3}
            rx={1.5}
            fill={colors[index % colors.length]}
            transform={`rotate(${(index * 360) / CONFETTI_COUNT}) translate(${37 + (index % 3) * 3.5}) rotate(${index * 25})`}
          />
        ))}
      </Svg>
      <BadgeArtwork code={code} size={size * BADGE_SIZE_RATIO} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute' },
});
