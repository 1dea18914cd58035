import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from '../illustrations/Cloud';
import { Tree } from '../illustrations/Tree';
import type { CoverSceneProps } from './coverPalettes';

export function EnvironmentScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Circle cx={268} cy={104} r={24} fill={artwork.gold} />
      <Cloud x={150} y={98} />
      <Cloud x={274} y={124} scale={0.8} />
      <Path d="M0 150q80-44 170-10t220-12v92H0Z" fill={artwork.grassFar} />
      <Path
        d="M0 150q80-44 170-10t220-12v92H0Z"
        fill={palette.midground}
        opacity={0.5}
      />
      <Path d="M0 176q120-34 220-8t170-6v58H0Z" fill={artwork.grassNear} />
      <Tree x={84} y={172} scale={1.2} color={artwork.green} />
      <Tree x={130} y={168} scale={0.8} color={artwork.leaf} />
      <Tree x={222} y={178} scale={0.95} color={artwork.green} />
      <Tree x={345} y={178} scale={0.6} color={artwork.leaf} />
    </>
  );
}
