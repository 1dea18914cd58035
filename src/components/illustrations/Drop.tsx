import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { getPlacementTransform, type ScenePartProps } from './placement';

/** The logo's shape. The origin is the top left corner of a 48 × 48 box. */
export function Drop({ color, ...placement }: ScenePartProps) {
  const { artwork } = useTheme();

  return (
    <G transform={getPlacementTransform(placement)}>
      <Path
        d="M24 3C19 10 8 20 8 30a16 16 0 0 0 32 0C40 20 29 10 24 3Z"
        fill={color ?? artwork.violet}
      />
      <Path
        d="M24 38c-5-3.6-8-6.3-8-9.7a4.3 4.3 0 0 1 8-2.2 4.3 4.3 0 0 1 8 2.2c0 3.4-3 6.1-8 9.7Z"
        fill={artwork.white}
      />
    </G>
  );
}
