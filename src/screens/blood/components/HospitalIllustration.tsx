import { G, Path, Rect } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Drop } from '../../../components/illustrations/Drop';
import { Scene } from '../../../components/illustrations/Scene';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';

export function HospitalIllustration() {
  const { artwork } = useTheme();

  return (
    <Scene>
      <Cloud x={150} y={40} scale={0.6} />
      <G fill={artwork.paper} stroke={artwork.outline} strokeWidth={3}>
        <Path d="M50 130V82a8 8 0 0 1 8-8h88a8 8 0 0 1 8 8v48Z" />
        <Path d="M74 130V50a8 8 0 0 1 8-8h40a8 8 0 0 1 8 8v80Z" />
      </G>
      <Path d="M93 64h18m-9-9v18" stroke={artwork.rose} strokeWidth={7} />
      <Path
        d="M59 90h6m-6 16h6m74-16h6m-58 0h8m14 0h8"
        stroke={artwork.skyline}
        strokeWidth={6}
      />
      <Rect
        x={92}
        y={104}
        width={20}
        height={26}
        rx={4}
        fill={artwork.violet}
      />
      <Tree x={31} y={130} scale={0.7} />
      <Drop x={138} y={70} scale={1.3} color={artwork.rose} />
    </Scene>
  );
}
