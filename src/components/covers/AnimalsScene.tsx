import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from '../illustrations/Cloud';
import { Tree } from '../illustrations/Tree';
import type { CoverSceneProps } from './coverPalettes';

export function AnimalsScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Cloud x={92} y={100} scale={0.9} />
      <Path d="M0 156q90-30 190-8t200-10v82H0Z" fill={palette.background} />
      <Path d="M0 172h390v48H0Z" fill={palette.midground} />
      <Tree x={56} y={174} color={artwork.green} />
      <Path d="M252 174v-44l34-26 34 26v44Z" fill={artwork.white} />
      <Path d="M273 174v-22a13 13 0 0 1 26 0v22Z" fill={artwork.ink} />
      <Path d="m245 135 41-32 41 32" stroke={artwork.rose} strokeWidth={9} />
      <Path
        d="M140 150v21M177 150v21"
        stroke={artwork.hairBrown}
        strokeWidth={9}
      />
      <Path
        d="M128 138q-14-6-12-22M130 146v26M188 146v26"
        stroke={artwork.amber}
        strokeWidth={9}
      />
      <Path d="M140 142h40l9-22" stroke={artwork.amber} strokeWidth={27} />
      <Circle cx={193} cy={111} r={17} fill={artwork.amber} />
      <Path d="M198 118h15" stroke={artwork.amber} strokeWidth={17} />
      <Path d="m183 101-6 17" stroke={artwork.hairBrown} strokeWidth={12} />
      <Path d="m176 129 22 7" stroke={artwork.violet} strokeWidth={5} />
      <Circle cx={199} cy={107} r={2.4} fill={artwork.ink} />
      <Circle cx={219} cy={113} r={3.8} fill={artwork.ink} />
      <Circle cx={222} cy={168} r={8} fill={artwork.violet} />
    </>
  );
}
