import type { Tone } from '@damla/common/palette';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { getDiscStyle, type DiscShape } from './discStyle';
import { ThemedIcon, type IconComponent } from './ThemedIcon';

const ICON_SIZE_RATIO = 0.46;

interface IconDiscProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  shape?: DiscShape;
  /** Takes the card's colour, since a tinted disc would vanish on its own tint. */
  isOnTint?: boolean;
}

export function IconDisc({
  icon,
  tone = 'brand',
  size = 44,
  shape = 'rounded',
  isOnTint = false,
}: IconDiscProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = isOnTint ? colors.card : tones[tone].tint;

  return (
    <View style={getDiscStyle(size, shape, backgroundColor)}>
      <ThemedIcon
        icon={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={tone}
      />
    </View>
  );
}
