import { Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Drop } from '../../../components/illustrations/Drop';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function OpenMailIllustration({ width }: { width?: number }) {
  const { artwork } = useTheme();

  return (
    <Scene width={width}>
      <Cloud x={152} y={52} scale={0.6} />
      <Path
        d="m68 74 44-30 44 30v52H68Z"
        fill={artwork.outline}
        stroke={artwork.outline}
        strokeWidth={6}
      />
      <Rect x={78} y={34} width={68} height={76} rx={8} fill={artwork.white} />
      <Drop x={97} y={39} scale={0.62} color={artwork.rose} />
      <Path
        d="M89.5 78h46"
        stroke={artwork.violet}
        strokeWidth={5}
        strokeDasharray="0.1 8.9"
      />
      <Path
        d="m68 76 44 26 44-26v51H68Z"
        fill={artwork.violet}
        stroke={artwork.violet}
        strokeWidth={6}
      />
      <Tree x={38} y={130} scale={0.75} />
    </Scene>
  );
}
