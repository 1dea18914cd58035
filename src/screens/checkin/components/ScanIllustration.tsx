import { Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function ScanIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={150} y={56} scale={0.7} />
      <Rect
        x={78}
        y={22}
        width={64}
        height={108}
        rx={12}
        fill={artwork.paper}
        stroke={artwork.violet}
        strokeWidth={4}
      />
      <Path d="M103 32h14" stroke={artwork.outline} strokeWidth={4} />
      <Path
        d="M89 65v-9h9m24 0h9v9m0 24v9h-9m-24 0h-9v-9"
        stroke={artwork.gold}
        strokeWidth={3.5}
      />
      <Path
        d="M99 66h8v8h-8zm14 0h8v8h-8zM99 80h8v8h-8zm14 0h3m5 4v4h-6"
        stroke={artwork.violet}
        strokeWidth={2.5}
      />
      <Tree x={44} y={130} scale={0.75} />
    </Scene>
  );
}
