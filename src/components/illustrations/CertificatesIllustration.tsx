import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function CertificatesIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={140} y={50} scale={0.7} />
      <Rect
        x={62}
        y={46}
        width={96}
        height={72}
        rx={10}
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
        strokeDasharray="7 6"
        strokeLinecap="butt"
      />
      <Path d="M82 68h56M90 82h40" stroke={artwork.skyline} strokeWidth={6} />
      <Path d="m142 114-5 24 13-7 13 7-5-24" fill={artwork.violet} />
      <Circle cx={150} cy={108} r={15} fill={artwork.gold} />
      <Tree x={36} y={130} scale={0.75} />
    </Scene>
  );
}
