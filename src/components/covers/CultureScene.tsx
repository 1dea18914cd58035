import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import type { CoverSceneProps } from './coverPalettes';

export function CultureScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Circle cx={195} cy={196} r={124} fill={palette.background} />
      <Path d="M0 172h390v48H0Z" fill={palette.midground} />
      <Path
        d="m168 176 27-94 27 94"
        stroke={artwork.hairBrown}
        strokeWidth={5}
      />
      <Rect x={150} y={92} width={90} height={60} rx={5} fill={artwork.white} />
      <Circle cx={219} cy={110} r={8} fill={artwork.gold} />
      <Path d="m157 146 25-36 25 36Z" fill={artwork.violet} />
      <Path d="m190 146 21-22 22 22Z" fill={artwork.leafLight} />
      <Path d="M145 154h100" stroke={artwork.hairBrown} strokeWidth={5} />
      <Path
        d="M72 146v-34l28-7v34M72 120l28-7"
        stroke={artwork.violet}
        strokeWidth={4}
      />
      <Circle cx={66} cy={147} r={8} fill={artwork.violet} />
      <Circle cx={94} cy={140} r={8} fill={artwork.violet} />
      <Path
        d="M286 116h28q-9 14 3 24 12 16-5 34h-24q-17-18-5-34 12-10 3-24Z"
        fill={artwork.rose}
      />
      <Path
        d="m285 154 7.5-6 7.5 6 7.5-6 7.5 6"
        stroke={artwork.white}
        strokeWidth={3}
      />
    </>
  );
}
