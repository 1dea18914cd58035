import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function SearchIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={146} y={46} scale={0.7} />
      <Rect
        x={58}
        y={44}
        width={76}
        height={74}
        rx={10}
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Path
        d="M74 64h36M74 80h22M74 96h26"
        stroke={artwork.skyline}
        strokeWidth={6}
      />
      <Path d="m156 105 18 18" stroke={artwork.gold} strokeWidth={11} />
      <Circle
        cx={136}
        cy={85}
        r={25}
        fill={artwork.paper}
        stroke={artwork.violet}
        strokeWidth={7}
      />
      <Path
        d="M123 83a13 13 0 0 1 11-11"
        stroke={artwork.outline}
        strokeWidth={4}
      />
      <Tree x={34} y={130} scale={0.7} />
    </Scene>
  );
}
