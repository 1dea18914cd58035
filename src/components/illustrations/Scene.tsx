import { artworkPaths } from '@damla/common/artworkPaths';
import type { PropsWithChildren } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { useTheme } from '../../theme/useTheme';

const SCENE_WIDTH = 220;
const SCENE_HEIGHT = 150;
const SHORT_WINDOW_WIDTH = 150;

/** A 220 × 150 canvas with a backdrop, a ground line at y = 130 and round strokes. */
export function Scene({
  width: customWidth,
  children,
}: PropsWithChildren<{ width?: number }>) {
  const { artwork } = useTheme();
  const defaultWidth = useIsShortWindow() ? SHORT_WINDOW_WIDTH : SCENE_WIDTH;
  const width = customWidth ?? defaultWidth;

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={artworkPaths.backdrop} fill={artwork.backdrop} />
        <Path d="M10 130h200" stroke={artwork.outline} strokeWidth={3} />
        {children}
      </G>
    </Svg>
  );
}
