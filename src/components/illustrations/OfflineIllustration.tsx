import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function OfflineIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={152} y={46} scale={0.6} />
      <Path
        d="M80 106a19 19 0 0 1-2-38 29 29 0 0 1 56-4 21 21 0 0 1 6 42Z"
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Path
        d="M90 76a25 25 0 0 1 34 0M98 85a13 13 0 0 1 18 0"
        stroke={artwork.violet}
        strokeWidth={4.5}
      />
      <Circle cx={107} cy={94} r={3.5} fill={artwork.violet} />
      <Circle cx={150} cy={103} r={15} fill={artwork.gold} />
      <Path
        d="m145 98 10 10m0-10-10 10"
        stroke={artwork.ink}
        strokeWidth={3.5}
      />
      <Tree x={36} y={130} scale={0.75} />
    </Scene>
  );
}
