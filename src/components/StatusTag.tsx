import type { Tone } from '@damla/common/palette';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { InlineIcon } from './InlineIcon';
import type { IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function StatusTag({
  label,
  tone = 'neutral',
  icon,
  style,
}: StatusTagProps) {
  const { tones } = useTheme();

  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <InlineIcon icon={icon} size={14} color={tone} />}
      <ThemedText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    minHeight: 26,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: 10,
    paddingVertical: spacingScale.xs,
    borderRadius: cornerRadii.lg,
  },
  label: { flexShrink: 1 },
});
