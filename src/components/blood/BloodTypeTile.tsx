import { View } from 'react-native';
import type { BloodType } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { type DiscShape, getDiscStyle } from '../discStyle';
import { ThemedText } from '../ThemedText';

const FONT_SIZE_RATIO = 0.35;
const LARGE_TEXT_MIN_SIZE = 76;

interface BloodTypeTileProps {
  bloodType: BloodType;
  variant?: 'solid' | 'tinted' | 'muted';
  size?: number;
  shape?: DiscShape;
  /** False inside an accessible parent, whose label TalkBack would otherwise read without the type. */
  accessible?: boolean;
}

export function BloodTypeTile({
  bloodType,
  variant = 'solid',
  size: regularSize = 44,
  shape = 'rounded',
  accessible = true,
}: BloodTypeTileProps) {
  const { formatBloodType, formatSpokenBloodType } = useFormatters();
  const { tones } = useTheme();
  const size = useIsLargeText()
    ? Math.max(regularSize, LARGE_TEXT_MIN_SIZE)
    : regularSize;
  const colorsByVariant = {
    solid: ['onFill', tones.danger.fill],
    tinted: ['danger', tones.danger.tint],
    muted: ['neutral', tones.neutral.tint],
  } as const;
  const [color, backgroundColor] = colorsByVariant[variant];

  return (
    <View
      accessible={accessible}
      role="img"
      aria-label={formatSpokenBloodType(bloodType)}
      style={getDiscStyle(size, shape, backgroundColor)}
    >
      <ThemedText
        variant="display"
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: Math.round(size * FONT_SIZE_RATIO),
          lineHeight: size,
        }}
      >
        {formatBloodType(bloodType)}
      </ThemedText>
    </View>
  );
}
