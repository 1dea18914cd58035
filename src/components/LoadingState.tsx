import { Fragment, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.65;

/** Repeats its skeleton `count` times as one pulsing element labelled "Loading". */
export function LoadingState({
  count = 1,
  children,
}: PropsWithChildren<{ count?: number }>) {
  const { t } = useTranslation('components');
  const { isReducedMotion } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isReducedMotion) {
      opacity.set(
        withRepeat(
          withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
          -1,
          true,
        ),
      );
    }
    return () => cancelAnimation(opacity);
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.stack, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacingScale.md },
});
