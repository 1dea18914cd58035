import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function InboxIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={156} y={40} scale={0.55} />
      <Path d="M114 98v30" stroke={artwork.amber} strokeWidth={9} />
      <Path d="M86 52h48a20 20 0 0 1 20 20v28H86Z" fill={artwork.violet} />
      <Path
        d="M67 99V72a19 19 0 0 1 38 0v27Z"
        fill={artwork.paper}
        stroke={artwork.violet}
        strokeWidth={3}
      />
      <Circle cx={86} cy={72} r={4} fill={artwork.gold} />
      <Path d="M118 78h26v9h-8v-9" stroke={artwork.rose} strokeWidth={5} />
      <Tree x={36} y={130} scale={0.75} />
      <Tree x={182} y={130} scale={0.55} color={artwork.leaf} />
    </Scene>
  );
}
