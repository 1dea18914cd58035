import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from '../illustrations/Cloud';
import { Drop } from '../illustrations/Drop';
import type { CoverSceneProps } from './coverPalettes';

export function DisasterReliefScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Cloud x={236} y={98} scale={0.9} />
      <Path
        d="m0 150 62-50 50 40 40-22 90 34 78-40 70 38v30H0Z"
        fill={palette.background}
      />
      <Path d="M0 172h390v48H0Z" fill={palette.midground} />
      <Path d="M112 100h76l46 74h-76Z" fill={artwork.white} />
      <Path d="m66 174 46-74 46 74Z" fill={artwork.violet} />
      <Path d="m95 174 17-42 17 42Z" fill={artwork.ink} />
      <Drop x={158} y={120} scale={0.72} color={artwork.rose} />
      <Rect
        x={252}
        y={146}
        width={38}
        height={28}
        rx={3}
        fill={artwork.skinMedium}
      />
      <Rect
        x={293}
        y={146}
        width={38}
        height={28}
        rx={3}
        fill={artwork.skinMedium}
      />
      <Rect
        x={272}
        y={116}
        width={38}
        height={28}
        rx={3}
        fill={artwork.amber}
      />
      <Path
        d="M271 150v7M312 150v7M291 120v7"
        stroke={artwork.white}
        strokeWidth={6}
      />
    </>
  );
}
