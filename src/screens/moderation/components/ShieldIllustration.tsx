import { Path } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function ShieldIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={156} y={46} scale={0.55} />
      <Path
        d="M110 40q16 12 34 12v30c0 22-16 34-34 41-18-7-34-19-34-41V52q18 0 34-12Z"
        fill={artwork.violet}
      />
      <Path d="m96 81 10 10 19-21" stroke={artwork.gold} strokeWidth={7} />
      <Tree x={42} y={130} scale={0.7} color={artwork.leaf} />
      <Tree x={178} y={130} scale={0.55} />
    </Scene>
  );
}
