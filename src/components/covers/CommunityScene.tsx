import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Cloud } from '../illustrations/Cloud';
import type { CoverSceneProps } from './coverPalettes';

export function CommunityScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Circle cx={150} cy={112} r={22} fill={artwork.gold} />
      <Cloud x={262} y={90} scale={0.8} />
      <Path
        d="M20 158v-34h26v-16h22v50h10V96l12-22 12 22v62h12v-40h30v40h16v-26a30 30 0 0 1 60 0v26h6V88l4-14 4 14v70h18v-52h28v-8h22v60h12v-38h34v-18h22v56Z"
        fill={palette.background}
      />
      <Path d="M0 156h390v64H0Z" fill={palette.midground} />
      <Path
        d="M0 176q24-10 48 0t49 0 49 0 49 0 49 0 49 0 49 0 48 0v44H0Z"
        fill={palette.foreground}
      />
      <Path
        d="M248 152h72l-10 16h-54ZM262 140h44v13h-44Z"
        fill={artwork.white}
      />
      <Path
        d="M271 147h1M283 147h1M295 147h1"
        stroke={palette.foreground}
        strokeWidth={4}
      />
      <Path d="M280 128h9v12h-9Z" fill={artwork.amber} />
    </>
  );
}
