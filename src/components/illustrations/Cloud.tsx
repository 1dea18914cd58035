import { artworkPaths } from '@damla/common/artworkPaths';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { getPlacementTransform, type ScenePartProps } from './placement';

/** The origin is the bottom left corner; the unscaled width is 52. */
export function Cloud({ color, ...placement }: ScenePartProps) {
  const { artwork } = useTheme();

  return (
    <Path
      transform={getPlacementTransform(placement)}
      d={artworkPaths.cloud}
      fill={color ?? artwork.cloud}
    />
  );
}
