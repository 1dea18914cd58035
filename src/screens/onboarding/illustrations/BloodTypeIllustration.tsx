import { Circle, Path } from 'react-native-svg';
import { Drop } from '../../../components/illustrations/Drop';
import { Scene } from '../../../components/illustrations/Scene';
import { useTheme } from '../../../theme/useTheme';

export function BloodTypeIllustration({ width }: { width?: number }) {
  const { artwork } = useTheme();

  return (
    <Scene width={width}>
      <Path
        d="M28 100h16l7-16 10 30 7-14h86l7-14 10 28 7-14h18"
        stroke={artwork.outline}
        strokeWidth={3}
      />
      <Drop x={58} y={24} scale={2.2} color={artwork.rose} />
      <Circle cx={160} cy={52} r={14} fill={artwork.white} />
      <Path d="M154 52h12m-6-6v12" stroke={artwork.rose} strokeWidth={3.5} />
      <Circle cx={60} cy={58} r={11} fill={artwork.white} />
      <Path d="M55 58h10" stroke={artwork.rose} strokeWidth={3.5} />
    </Scene>
  );
}
