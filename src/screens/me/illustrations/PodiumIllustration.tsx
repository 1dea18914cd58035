import { Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function PodiumIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={142} y={62} scale={0.65} />
      <Rect
        x={48}
        y={102}
        width={40}
        height={27}
        rx={5}
        fill={artwork.outline}
      />
      <Rect x={90} y={86} width={44} height={43} rx={5} fill={artwork.violet} />
      <Rect
        x={136}
        y={110}
        width={40}
        height={19}
        rx={5}
        fill={artwork.outline}
      />
      <Path
        d="M98 44h-9c0 10 5 15 12 15M126 44h9c0 10-5 15-12 15M112 66v15M102 83h20"
        stroke={artwork.amber}
        strokeWidth={5}
      />
      <Path d="M96 36h32v18a16 16 0 0 1-32 0Z" fill={artwork.gold} />
      <Tree x={28} y={130} scale={0.65} />
    </Scene>
  );
}
