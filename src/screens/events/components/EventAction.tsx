import type { Tone } from '@damla/common/palette';
import { StyleSheet } from 'react-native';
import { IconDisc } from '../../../components/IconDisc';
import { PressableSurface } from '../../../components/PressableSurface';
import type { IconComponent } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';

interface EventActionProps {
  icon: IconComponent;
  label: string;
  tone?: Tone;
  /** A fuller name than the short `label`. */
  'aria-label'?: string;
  onPress: () => void;
}

/** One button of `EventActionRow`. */
export function EventAction({
  icon,
  label,
  tone,
  ...pressableProps
}: EventActionProps) {
  return (
    <PressableSurface {...pressableProps} style={styles.action}>
      <IconDisc icon={icon} tone={tone} size={48} shape="circle" />
      <ThemedText variant="captionStrong" color="secondary" isCentered>
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,

    alignItems: 'center',
    gap: spacingScale.xs,
  },
});
