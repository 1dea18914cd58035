import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function LocationIllustration({ width }: { width?: number }) {
  const { artwork } = useTheme();

  return (
    <Scene width={width}>
      <Cloud x={148} y={52} scale={0.7} />
      <Path
        d="M68 86h88l20 42H48Z"
        fill={artwork.grassFar}
        stroke={artwork.grassFar}
        strokeWidth={6}
      />
      <Path
        d="M72 118c22 4 20-16 40-14s24 14 42 10"
        stroke={artwork.white}
        strokeWidth={3.5}
        strokeDasharray="1 7"
      />
      <Circle cx={70} cy={118} r={5.5} fill={artwork.amber} />
      <Circle cx={156} cy={114} r={5.5} fill={artwork.rose} />
      <Path
        d="M112 104C98 86 86 73 86 57a26 26 0 0 1 52 0c0 16-12 29-26 47Z"
        fill={artwork.violet}
      />
      <Circle cx={112} cy={57} r={10} fill={artwork.white} />
      <Tree x={30} y={130} scale={0.7} />
      <Tree x={194} y={130} scale={0.55} color={artwork.leaf} />
    </Scene>
  );
}
