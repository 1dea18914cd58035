import type { Tone } from '@damla/common/palette';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';
import { getDiscStyle } from './discStyle';
import { ThemedIcon, type IconComponent } from './ThemedIcon';

const ENTRY_SCALE = 0.6;
const ENTRY_SPRING = { duration: 350, dampingRatio: 0.6 };

export interface SuccessEmblemProps {
  icon?: IconComponent;
  tone?: Tone;
  size?: number;
}

export function SuccessEmblem({
  icon = Check,
  tone = 'success',
  size = 180,
}: SuccessEmblemProps) {
  const { tones, isReducedMotion } = useTheme();
  const { tint, accent } = tones[tone];
  const scale = useSharedValue(isReducedMotion ? 1 : ENTRY_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, ENTRY_SPRING));
  }, [scale]);

  return (
    <Animated.View
      style={[getDiscStyle(size, 'circle', tint), styles.emblem, scaleStyle]}
    >
      <View
        style={[getDiscStyle(size * 0.78, 'circle', accent), styles.middleRing]}
      />
      <View style={getDiscStyle(size * 0.58, 'circle', accent)}>
        <ThemedIcon icon={icon} size={size * 0.3} color="onFill" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center' },
  middleRing: { position: 'absolute', opacity: 0.14 },
});
