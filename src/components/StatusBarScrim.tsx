import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

/** Darkens the top of a photo, so that a light status bar is legible on it. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Svg width="100%" height="50%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop
            offset={0}
            stopColor={colors.cameraBackground}
            stopOpacity={0.65}
          />
          <Stop
            offset={1}
            stopColor={colors.cameraBackground}
            stopOpacity={0}
          />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
