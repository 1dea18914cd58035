import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BadgeCode } from '../../api/generated';
import { useTheme } from '../../theme/useTheme';
import { ThemedIcon } from '../ThemedIcon';
import { BADGE_APPEARANCES } from './badgeAppearance';

const HEXAGON_PATH =
  'M45 2.9a10 10 0 0 1 10 0l33.3 19.2a10 10 0 0 1 5 8.7v38.4a10 10 0 0 1-5 8.7L55 97.1a10 10 0 0 1-10 0L11.7 77.9a10 10 0 0 1-5-8.7V30.8a10 10 0 0 1 5-8.7Z';
const SHADE_PATH =
  'M92 25.8a10 10 0 0 1 1.3 5v38.4a10 10 0 0 1-5 8.7L55 97.1a10 10 0 0 1-10 0L11.7 77.9A10 10 0 0 1 8 74.2Z';
const RIM_PATH =
  'M47.5 10.4a5 5 0 0 1 5 0L83 28a5 5 0 0 1 2.5 4.4v35.2A5 5 0 0 1 83 72L52.5 89.6a5 5 0 0 1-5 0L17 72a5 5 0 0 1-2.5-4.4V32.4A5 5 0 0 1 17 28Z';
const ICON_SIZE_RATIO = 0.42;

interface BadgeArtworkProps {
  code: BadgeCode;
  size: number;
  isLocked?: boolean;
}

export function BadgeArtwork({
  code,
  size,
  isLocked = false,
}: BadgeArtworkProps) {
  const { artwork, tones } = useTheme();
  const { icon, color } = BADGE_APPEARANCES[code];

  return (
    <View aria-hidden style={[styles.artwork, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.hexagon}
      >
        <Path
          d={HEXAGON_PATH}
          fill={isLocked ? tones.neutral.accent : artwork[color]}
        />
        <Path d={SHADE_PATH} fill={artwork.ink} opacity={0.1} />
        <Path
          d={RIM_PATH}
          fill="none"
          stroke={artwork.white}
          strokeWidth={1.6}
          opacity={0.4}
        />
      </Svg>
      <ThemedIcon
        icon={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color="onFill"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  hexagon: { position: 'absolute' },
});
