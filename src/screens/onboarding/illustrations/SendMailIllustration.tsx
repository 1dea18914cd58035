import { Path } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function SendMailIllustration({ width }: { width?: number }) {
  const { artwork } = useTheme();

  return (
    <Scene width={width}>
      <Cloud x={42} y={66} scale={0.7} />
      <Path
        d="M34 118c26 6 48-4 42-18s-24 0-12 10 30 0 44-14"
        stroke={artwork.outline}
        strokeWidth={3}
        strokeDasharray="2 8"
      />
      <Path
        d="m172 32-78 34 56 30Z"
        fill={artwork.violet}
        stroke={artwork.violet}
        strokeWidth={4}
      />
      <Path
        d="m172 32-56 46 2 24 12-16Z"
        fill={artwork.outline}
        stroke={artwork.outline}
        strokeWidth={2}
      />
      <Tree x={182} y={130} scale={0.7} />
    </Scene>
  );
}
