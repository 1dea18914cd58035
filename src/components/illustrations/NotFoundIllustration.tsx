import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function NotFoundIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={152} y={46} scale={0.6} />
      <Path d="M110 40v89" stroke={artwork.outline} strokeWidth={7} />
      <Path
        d="M84 50h56l12 11-12 11H84Z"
        fill={artwork.violet}
        stroke={artwork.violet}
        strokeWidth={4}
      />
      <Path d="M96 61h36" stroke={artwork.white} strokeWidth={5} />
      <Path
        d="M136 83H80L67 95l13 12h56Z"
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
        strokeDasharray="5 7"
      />
      <Tree x={38} y={130} scale={0.75} />
      <Tree x={178} y={130} scale={0.6} color={artwork.leaf} />
    </Scene>
  );
}
