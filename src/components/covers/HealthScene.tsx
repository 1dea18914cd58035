import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Drop } from '../illustrations/Drop';
import type { CoverSceneProps } from './coverPalettes';

export function HealthScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Circle cx={195} cy={186} r={112} fill={palette.background} />
      <Path
        d="M0 140h52l10-18 14 36 12-26 6 8h26M270 140h22l9-16 13 32 9-16h67"
        stroke={palette.foreground}
        strokeWidth={4}
      />
      <Path d="M0 172h390v48H0Z" fill={palette.midground} />
      <Path
        d="M176 108v-8q0-7 7-7h24q7 0 7 7v8"
        stroke={artwork.violet}
        strokeWidth={6}
      />
      <Rect
        x={143}
        y={106}
        width={104}
        height={68}
        rx={12}
        fill={artwork.white}
      />
      <Path
        d="M195 125v30M180 140h30"
        stroke={artwork.green}
        strokeWidth={12}
      />
      <Drop x={232} y={131} color={artwork.rose} />
    </>
  );
}
