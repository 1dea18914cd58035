import type { ColorScheme } from '@damla/common/palette';
import Svg, { G, Path, Rect } from 'react-native-svg';

const MAP_COLORS = {
  light: {
    land: '#EEF0F3',
    park: '#D7EFDD',
    street: '#FFFFFF',
    water: '#C8DDF5',
  },
  dark: {
    land: '#1A2030',
    park: '#17332B',
    street: '#2A3347',
    water: '#16294A',
  },
};

export function StreetPattern({ colorScheme }: { colorScheme: ColorScheme }) {
  const { land, park, street, water } = MAP_COLORS[colorScheme];

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 800"
      preserveAspectRatio="xMidYMin slice"
    >
      <Rect width={390} height={800} fill={land} />
      <Path
        d="M6 66h78v58H6zM312 242h78v66h-78zM250 520h96v74h-96z"
        fill={park}
      />
      <G stroke={street} fill="none">
        <Path
          d="M0 134 390 92M28 0l34 300M60 104l112 72M318 0l-28 800M256 174l134 138M230 470l160-30"
          strokeWidth={7}
        />
        <Path
          d="M0 214 390 180M120 0l14 270M0 40l390-14M366 0l-8 800M200 350l190-14M220 640l170 20"
          strokeWidth={3}
        />
      </G>
      <Path
        d="M240 0c-40 60-28 110-44 160C176 230 90 268 0 292v508h190c30-160 70-330 44-430-18-66 16-130 22-200 4-70 0-120 34-170Z"
        fill={water}
      />
    </Svg>
  );
}
