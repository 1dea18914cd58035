import { Circle, Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function TagIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={50} y={50} scale={0.6} />
      <Path d="M82 100v30" stroke={artwork.violet} strokeWidth={5} />
      <Circle cx={82} cy={82} r={26} fill={artwork.violet} />
      <Path
        d="M73 77a9 9 0 0 1 0 10m8-15a18 18 0 0 1 0 20m8-25a27 27 0 0 1 0 30"
        stroke={artwork.white}
        strokeWidth={3.5}
      />
      <Rect
        x={122}
        y={42}
        width={52}
        height={88}
        rx={11}
        fill={artwork.paper}
        stroke={artwork.violet}
        strokeWidth={4}
      />
      <Path d="M142 51h12" stroke={artwork.outline} strokeWidth={4} />
      <Circle cx={148} cy={86} r={14} fill={artwork.gold} />
      <Path d="m142 86 4 5 8-9" stroke={artwork.ink} strokeWidth={3} />
      <Tree x={32} y={130} scale={0.65} />
    </Scene>
  );
}
