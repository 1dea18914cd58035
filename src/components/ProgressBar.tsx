import type { Tone } from '@damla/common/palette';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessible name. Omit it when a text beside the bar says the same. */
  label?: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  max,
  label,
  tone = 'brand',
}: ProgressBarProps) {
  const { tones, animationDuration } = useTheme();
  const styles = useStyles();
  const percentage = max > 0 ? Math.round(clamp(value / max, 0, 1) * 100) : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, {
      duration: animationDuration,
    }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: tones[tone].accent },
          widthStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: cornerRadii.full,
    backgroundColor: colors.skeleton,
  },
  fill: { borderRadius: cornerRadii.full },
}));
