import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

const TICKET_OUTLINE =
  'M66 58h88a8 8 0 0 1 8 8v12a8 8 0 0 0 0 16v12a8 8 0 0 1-8 8H66a8 8 0 0 1-8-8V94a8 8 0 0 0 0-16V66a8 8 0 0 1 8-8Z';

export function TicketsIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={152} y={36} scale={0.6} />
      <Path
        d={TICKET_OUTLINE}
        transform="rotate(9 160 86)"
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <G transform="rotate(-7 130 86)">
        <Path d={TICKET_OUTLINE} fill={artwork.violet} />
        <Path
          d="M134 64v46"
          stroke={artwork.white}
          strokeWidth={2}
          strokeDasharray="3 6"
        />
        <Path d="M78 78h26" stroke={artwork.gold} strokeWidth={6} />
        <Path d="M78 94h42" stroke={artwork.white} strokeWidth={6} />
      </G>
      <Tree x={33} y={130} scale={0.7} />
      <Tree x={188} y={130} scale={0.55} color={artwork.leaf} />
    </Scene>
  );
}
