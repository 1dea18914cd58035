import { Circle, Path } from 'react-native-svg';
import { Drop } from '../../../components/illustrations/Drop';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function NotificationIllustration({ width }: { width?: number }) {
  const { artwork } = useTheme();

  return (
    <Scene width={width}>
      <Circle cx={112} cy={108} r={11} fill={artwork.amber} />
      <Circle cx={112} cy={38} r={6} fill={artwork.amber} />
      <Path
        d="M78 104c8-8 9-20 9-36a25 25 0 0 1 50 0c0 16 1 28 9 36Z"
        fill={artwork.gold}
        stroke={artwork.gold}
        strokeWidth={6}
      />
      <Path
        d="M72 52q-7 11-5 24M60 46q-10 16-7 34M156 70q3 8 1 16M168 66q5 12 2 24"
        stroke={artwork.outline}
        strokeWidth={3.5}
      />
      <Drop x={120} y={22} scale={0.8} color={artwork.rose} />
      <Tree x={34} y={130} scale={0.65} />
    </Scene>
  );
}
