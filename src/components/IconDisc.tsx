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
}

export function IconDisc({
  icon,
  tone = 'brand',
  size = 44,
  shape = 'rounded',
}: IconDiscProps) {
  const { tones } = useTheme();

  return (
    <View style={getDiscStyle(size, shape, tones[tone].tint)}>
      <ThemedIcon
        icon={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={tone}
      />
    </View>
  );
}
