import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Cloud } from '../../../components/illustrations/Cloud';
import { Drop } from '../../../components/illustrations/Drop';
import { Tree } from '../../../components/illustrations/Tree';
import { useTheme } from '../../../theme/useTheme';
import { Volunteer } from './Volunteer';

/**
 * Scales to fit its parent. The grass extends beyond the view box, so it
 * reaches both edges of a parent that is wider than the scene.
 */
export function IntroIllustration() {
  const { artwork } = useTheme();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 16 390 234"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d="M28 210C-6 110 70 40 150 54 200-6 390 10 366 210Z"
        fill={artwork.backdrop}
      />
      <Cloud x={270} y={70} />
      <Cloud x={66} y={96} scale={0.7} />
      <Path
        d="M20 190v-34h26v-16h22v50h10v-70l12-22 12 22v70h12v-40h30v40h16v-26a30 30 0 0 1 60 0v26h6v-74l4-14 4 14v74h18v-52h28v-14h22v66h12v-38h34v-18h22v96H20Z"
        fill={artwork.skyline}
      />
      <Path
        d="M-400 210q300 34 400 4t195-14 195 6 400 4v40H-400Z"
        fill={artwork.grassFar}
      />
      <Path
        d="M-400 228q335 20 400 8 195-36 390 0 65 12 400-8v22H-400Z"
        fill={artwork.grassNear}
      />
      <Tree x={34} y={218} scale={1.15} />
      <Tree x={358} y={218} scale={0.95} color={artwork.leaf} />
      <Volunteer
        x={112}
        y={232}
        pose="oneArmOut"
        shirtColor={artwork.amber}
        skinColor={artwork.skinDark}
        hairColor={artwork.hairBlack}
      />
      <Volunteer
        x={278}
        y={232}
        pose="waving"
        shirtColor={artwork.green}
        skinColor={artwork.skinLight}
        hairColor={artwork.hairBrown}
      />
      <Volunteer
        x={195}
        y={228}
        pose="bothArmsOut"
        shirtColor={artwork.violet}
        skinColor={artwork.skinMedium}
        hairColor={artwork.hairBlack}
      />
      <Drop x={171} y={36} color={artwork.rose} />
    </Svg>
  );
}
