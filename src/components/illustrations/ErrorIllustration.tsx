import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from './Cloud';
import { Scene } from './Scene';
import { Tree } from './Tree';

export function ErrorIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={144} y={52} scale={0.7} />
      <Path
        d="M104 46h12l24 76H80Z"
        fill={artwork.amber}
        stroke={artwork.amber}
        strokeWidth={4}
      />
      <Path
        d="M95 68h30l4.4 14H90.6ZM86.2 96h47.6l4.4 14H81.8Z"
        fill={artwork.white}
      />
      <Rect
        x={68}
        y={120}
        width={84}
        height={11}
        rx={5}
        fill={artwork.violet}
      />
      <Path
        d="m82 52-8-7M76 66l-11-2"
        stroke={artwork.outline}
        strokeWidth={4}
      />
      <Tree x={38} y={130} scale={0.75} />
      <Tree x={180} y={130} scale={0.55} color={artwork.leaf} />
    </Scene>
  );
}
