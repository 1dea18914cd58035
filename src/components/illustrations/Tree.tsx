import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { getPlacementTransform, type ScenePartProps } from './placement';

/** The origin is the base of the trunk; the unscaled height is 62. */
export function Tree({ color, ...placement }: ScenePartProps) {
  const { artwork } = useTheme();

  return (
    <G transform={getPlacementTransform(placement)}>
      <Path
        d="M0-62c14 0 20 22 20 32S11-12 0-12-20-20-20-30-14-62 0-62Z"
        fill={color ?? artwork.leafLight}
      />
      <Path
        d="M0 0v-40M0-22l9-9M0-29l-8-8"
        stroke={artwork.trunk}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
