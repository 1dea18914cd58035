import { Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Drop } from '../../../components/illustrations/Drop';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function ShoppingIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={150} y={40} scale={0.6} />
      <Path
        d="M134 84v-6a11 11 0 0 1 22 0v6"
        stroke={artwork.amber}
        strokeWidth={4}
      />
      <Rect x={122} y={84} width={46} height={45} rx={7} fill={artwork.gold} />
      <Path
        d="M79 62v-9a17 17 0 0 1 34 0v9"
        stroke={artwork.outline}
        strokeWidth={5}
      />
      <Path
        d="M66 64h60l5 61H61Z"
        fill={artwork.violet}
        stroke={artwork.violet}
        strokeWidth={8}
      />
      <Path
        d="M96 111c-11-8-18-14-18-22a9.6 9.6 0 0 1 18-5 9.6 9.6 0 0 1 18 5c0 8-7 14-18 22Z"
        fill={artwork.white}
      />
      <Drop x={120} y={28} scale={0.5} color={artwork.rose} />
      <Tree x={33} y={130} scale={0.7} />
      <Tree x={188} y={130} scale={0.5} color={artwork.leaf} />
    </Scene>
  );
}
