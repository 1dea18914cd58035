import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function ApplicationsIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={30} y={76} scale={0.6} />
      <Rect
        x={72}
        y={40}
        width={72}
        height={90}
        rx={10}
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Rect x={92} y={32} width={32} height={15} rx={6} fill={artwork.violet} />
      <Path
        d="M106 68h24M106 88h24M106 108h14"
        stroke={artwork.skyline}
        strokeWidth={6}
      />
      <Path
        d="m85 68 4 4 7-8M85 88l4 4 7-8"
        stroke={artwork.leaf}
        strokeWidth={3.5}
      />
      <Circle cx={90} cy={108} r={5} stroke={artwork.outline} strokeWidth={3} />
      <Path d="m164 62 11 6-23 42-11-6Z" fill={artwork.gold} />
      <Path d="m141 104 11 6-12 9Z" fill={artwork.violet} />
      <Path d="m164 62 3-5a6 6 0 0 1 11 6l-3 5Z" fill={artwork.rose} />
      <Tree x={42} y={130} scale={0.7} />
      <Tree x={186} y={130} scale={0.5} color={artwork.leaf} />
    </Scene>
  );
}
