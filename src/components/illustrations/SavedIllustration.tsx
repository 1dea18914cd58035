import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function SavedIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={152} y={44} scale={0.6} />
      <Rect
        x={60}
        y={48}
        width={100}
        height={70}
        rx={10}
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Circle cx={83} cy={70} r={9} fill={artwork.gold} />
      <Path d="M77 91h34M77 104h56" stroke={artwork.skyline} strokeWidth={6} />
      <Path
        d="M122 40h24v46l-12-9-12 9Z"
        fill={artwork.violet}
        stroke={artwork.violet}
        strokeWidth={4}
      />
      <Tree x={35} y={130} scale={0.75} />
      <Tree x={184} y={130} scale={0.55} color={artwork.leaf} />
    </Scene>
  );
}
