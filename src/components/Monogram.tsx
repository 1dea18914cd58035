import { palette, type Tone } from '@damla/common/palette';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { getDiscStyle, type DiscShape } from './discStyle';
import { getInitials, getToneForName } from '@damla/common/initials';
import { ThemedText } from './ThemedText';

const FONT_SIZE_RATIO = 0.33;

interface MonogramProps {
  name: string;
  /** Initials are displayed without it, and when it fails to load. */
  imageUrl?: string | null;
  size?: number;
  shape?: DiscShape;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  /** Violet on white in both colour schemes, for use on `TabHeader`. */
  isOnHeader?: boolean;
}

export function Monogram({
  name,
  imageUrl,
  size = 44,
  shape = 'rounded',
  tone = getToneForName(name),
  isOnHeader = false,
}: MonogramProps) {
  const { colors, tones } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const backgroundColor = isOnHeader ? colors.onFill : tones[tone].tint;
  const color = isOnHeader ? palette.light.tones.brand.text : tones[tone].text;

  return (
    <View aria-hidden style={getDiscStyle(size, shape, backgroundColor)}>
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          source={{ uri: imageUrl }}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ThemedText
          variant="subheading"
          allowFontScaling={false}
          style={{
            color,
            fontSize: Math.round(size * FONT_SIZE_RATIO),
            lineHeight: size,
          }}
        >
          {getInitials(name)}
        </ThemedText>
      )}
    </View>
  );
}
