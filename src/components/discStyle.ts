import type { ViewStyle } from 'react-native';

export type DiscShape = 'rounded' | 'circle';

const RADIUS_RATIOS: Record<DiscShape, number> = { rounded: 0.28, circle: 0.5 };

export function getDiscStyle(
  size: number,
  shape: DiscShape,
  backgroundColor: string,
): ViewStyle {
  return {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Math.round(size * RADIUS_RATIOS[shape]),
    backgroundColor,
  };
}
