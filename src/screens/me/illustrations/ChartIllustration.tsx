import { Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Drop } from '../../../components/illustrations/Drop';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function ChartIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={48} y={62} scale={0.7} />
      <Rect
        x={62}
        y={104}
        width={28}
        height={25}
        rx={6}
        fill={artwork.outline}
      />
      <Rect x={98} y={86} width={28} height={43} rx={6} fill={artwork.gold} />
      <Rect
        x={134}
        y={64}
        width={28}
        height={65}
        rx={6}
        fill={artwork.violet}
      />
      <Drop x={128} y={18} scale={0.84} color={artwork.rose} />
      <Tree x={188} y={130} scale={0.7} />
    </Scene>
  );
}
