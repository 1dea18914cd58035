import { artworkPaths } from '@damla/common/artworkPaths';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { getPlacementTransform, type ScenePartProps } from './placement';

/** The origin is the base of the trunk; the unscaled height is 62. */
export function Tree({ color, ...placement }: ScenePartProps) {
  const { artwork } = useTheme();

  return (
    <G transform={getPlacementTransform(placement)}>
      <Path d={artworkPaths.treeCrown} fill={color ?? artwork.leafLight} />
      <Path
        d={artworkPaths.treeTrunk}
        stroke={artwork.trunk}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
