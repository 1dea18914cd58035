import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import type { CoverSceneProps } from './coverPalettes';

export function EducationScene({ palette }: CoverSceneProps) {
  const { artwork } = useTheme();

  return (
    <>
      <Circle cx={195} cy={190} r={118} fill={palette.background} />
      <Path
        d="M195 112q-34-18-72-8v62q38-10 72 8 34-18 72-8v-62q-38-10-72 8Z"
        fill={artwork.paper}
        stroke={artwork.violet}
        strokeWidth={5}
      />
      <Path
        d="M195 116v54M138 122q22-3 42 6M138 138q22-3 42 6M210 128q20-9 42-6M210 144q20-9 42-6"
        stroke={artwork.outline}
        strokeWidth={4}
      />
      <Rect x={34} y={156} width={64} height={16} rx={4} fill={artwork.leaf} />
      <Rect x={42} y={139} width={56} height={16} rx={4} fill={artwork.amber} />
      <Rect
        x={290}
        y={108}
        width={18}
        height={64}
        rx={4}
        fill={artwork.violet}
      />
      <Rect x={310} y={122} width={16} height={50} rx={4} fill={artwork.rose} />
      <Path d="M0 172h390v48H0Z" fill={palette.foreground} />
    </>
  );
}
