import { Circle, Path } from 'react-native-svg';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function MapIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Path
        d="m56 66 38-10 38 10 38-10v56l-38 10-38-10-38 10Z"
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Path d="m94 58 38 10v52l-38-10Z" fill={artwork.skyline} />
      <Path
        d="M72 102c18-26 38 10 66-14"
        stroke={artwork.violet}
        strokeWidth={3}
        strokeDasharray="1 7"
      />
      <Circle cx={71} cy={103} r={5} fill={artwork.leaf} />
      <Path
        d="M144 86c-10-12-18-21-18-32a18 18 0 0 1 36 0c0 11-8 20-18 32Z"
        fill={artwork.rose}
      />
      <Circle cx={144} cy={54} r={7} fill={artwork.white} />
      <Tree x={34} y={130} scale={0.75} />
    </Scene>
  );
}
