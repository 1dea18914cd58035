import { Circle, Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function ExpiredLinkIllustration({ width }: { width?: number }) {
  const { artwork } = useTheme();

  return (
    <Scene width={width}>
      <Cloud x={140} y={46} scale={0.7} />
      <Rect
        x={62}
        y={54}
        width={94}
        height={64}
        rx={10}
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Path d="m72 66 37 26 37-26" stroke={artwork.outline} strokeWidth={3} />
      <Circle cx={154} cy={106} r={22} fill={artwork.gold} />
      <Path d="M154 94v13l8 5" stroke={artwork.ink} strokeWidth={3.5} />
      <Tree x={36} y={130} scale={0.75} />
    </Scene>
  );
}
