import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import type { CoverSceneProps } from './coverPalettes';

export function FoodScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Circle cx={195} cy={192} r={120} fill={palette.background} />
      <Path d="M0 172h390v48H0Z" fill={palette.foreground} />
      <Path
        d="M172 112q-8-7 0-13t0-12M195 110q-8-8 0-15t0-14M218 112q-8-7 0-13t0-12"
        stroke={artwork.white}
        strokeWidth={4.5}
      />
      <Path
        d="M140 126h110q-2 34-32 42v6h-46v-6q-30-8-32-42Z"
        fill={artwork.violet}
      />
      <Path d="M139 125h112" stroke={artwork.white} strokeWidth={7} />
      <Path
        d="M162 146q8-7 16 0t17 0 17 0 16 0"
        stroke={artwork.white}
        strokeWidth={3}
      />
      <Path d="M38 174q-4-32 40-32t40 32Z" fill={artwork.skinMedium} />
      <Path
        d="m62 151-4 9M80 149l-4 10M97 152l-4 9"
        stroke={artwork.white}
        strokeWidth={3.5}
      />
      <Circle cx={292} cy={156} r={18} fill={artwork.rose} />
      <Path d="M292 139q0-13 14-13 0 13-14 13Z" fill={artwork.green} />
      <Circle cx={324} cy={161} r={13} fill={artwork.leaf} />
    </>
  );
}
