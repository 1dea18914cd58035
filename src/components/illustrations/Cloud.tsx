import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { getPlacementTransform, type ScenePartProps } from './placement';

/** The origin is the bottom left corner; the unscaled width is 52. */
export function Cloud({ color, ...placement }: ScenePartProps) {
  const { artwork } = useTheme();

  return (
    <Path
      transform={getPlacementTransform(placement)}
      d="M0 0a9 9 0 0 1 11-9 14 14 0 0 1 27-2A11 11 0 0 1 52 0Z"
      fill={color ?? artwork.cloud}
    />
  );
}
