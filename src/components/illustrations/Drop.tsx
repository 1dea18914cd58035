import { artworkPaths } from '@damla/common/artworkPaths';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { getPlacementTransform, type ScenePartProps } from './placement';

/** The logo's shape. The origin is the top left corner of a 48 × 48 box. */
export function Drop({ color, ...placement }: ScenePartProps) {
  const { artwork } = useTheme();

  return (
    <G transform={getPlacementTransform(placement)}>
      <Path d={artworkPaths.drop} fill={color ?? artwork.violet} />
      <Path d={artworkPaths.dropHeart} fill={artwork.white} />
    </G>
  );
}
