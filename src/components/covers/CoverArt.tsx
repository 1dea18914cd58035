import { computeChecksum } from '@damla/common/checksum';
import { type ComponentType, memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import type { Category } from '../../api/generated';
import { useTheme } from '../../theme/useTheme';
import { AnimalsScene } from './AnimalsScene';
import { CommunityScene } from './CommunityScene';
import {
  type CoverHue,
  coverPalettes,
  type CoverSceneProps,
} from './coverPalettes';
import { CultureScene } from './CultureScene';
import { DisasterReliefScene } from './DisasterReliefScene';
import { EducationScene } from './EducationScene';
import { EnvironmentScene } from './EnvironmentScene';
import { FoodScene } from './FoodScene';
import { HealthScene } from './HealthScene';

const COVERS: Record<
  Category,
  { Scene: ComponentType<CoverSceneProps>; hues: CoverHue[] }
> = {
  animals: { Scene: AnimalsScene, hues: ['blue', 'mint', 'rose'] },
  community: { Scene: CommunityScene, hues: ['violet', 'blue'] },
  culture: { Scene: CultureScene, hues: ['violet', 'rose', 'amber'] },
  disaster_relief: {
    Scene: DisasterReliefScene,
    hues: ['blue', 'amber', 'mint'],
  },
  education: { Scene: EducationScene, hues: ['amber', 'blue', 'mint'] },
  environment: { Scene: EnvironmentScene, hues: ['mint', 'blue', 'amber'] },
  food: { Scene: FoodScene, hues: ['rose', 'amber', 'mint'] },
  health: { Scene: HealthScene, hues: ['rose', 'blue', 'mint'] },
};

// Scenes are 390 × 220, with their subject in the band that a card shows.
const VIEW_BOXES = { card: '0 66 390 120', header: '0 0 390 220' };
const MIRROR_TRANSFORM = 'translate(390 0) scale(-1 1)';

interface CoverArtProps {
  /** Selects the hue and orientation, so that neighbours in a list differ. */
  itemId: string;
  category: Category;
  photoUrl: string | null;
  variant: keyof typeof VIEW_BOXES;
}

/** Fills its parent. The drawing stays behind a photo, for when that does not load. */
export const CoverArt = memo(function CoverArtView({
  itemId,
  category,
  photoUrl,
  variant,
}: CoverArtProps) {
  const { colorScheme } = useTheme();
  const { Scene, hues } = COVERS[category] ?? COVERS.community;
  const checksum = computeChecksum(itemId);
  const palette = coverPalettes[hues[checksum % hues.length]][colorScheme];
  const isMirrored = Math.floor(checksum / hues.length) % 2 === 1;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOXES[variant]}
        preserveAspectRatio="xMidYMax slice"
      >
        <Rect width={390} height={220} fill={palette.sky} />
        <G
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={isMirrored ? MIRROR_TRANSFORM : 'scale(1)'}
        >
          <Scene palette={palette} />
        </G>
      </Svg>
      {photoUrl && (
        <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
});
