import type { Tone } from '@damla/common/palette';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconDisc } from '../../../components/IconDisc';
import { PressableSurface } from '../../../components/PressableSurface';
import { showToast } from '../../../components/showToast';
import type { IconComponent } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import {
  type DisabledReasonProps,
  useDisabledReason,
} from '../../../components/useDisabledReason';
import { spacingScale } from '../../../theme/spacingScale';
import { useFontScale } from '../../../theme/useFontScale';

/** The window width that fits four labels in every language, at a font scale of 1. */
const MIN_FOUR_COLUMN_WIDTH = 320;

interface EventActionProps extends DisabledReasonProps {
  icon: IconComponent;
  label: string;
  tone?: Tone;
  /** A fuller name than the short `label`. */
  'aria-label'?: string;
  onPress?: () => void;
}

/** One button of `EventActionRow`. A column has no room for a disabled reason, so a press displays it. */
export function EventAction({
  icon,
  label,
  tone,
  'aria-label': accessibleName,
  onPress,
  ...reasonProps
}: EventActionProps) {
  const reason = useDisabledReason(reasonProps);
  const hasTwoColumns =
    useWindowDimensions().width / useFontScale() < MIN_FOUR_COLUMN_WIDTH;

  return (
    <PressableSurface
      aria-label={accessibleName}
      accessibilityHint={reason}
      style={[styles.action, hasTwoColumns && styles.halfWidth]}
      onPress={
        reason ? () => showToast({ tone: 'brand', message: reason }) : onPress
      }
    >
      <IconDisc
        icon={icon}
        tone={reason ? 'neutral' : tone}
        size={48}
        shape="circle"
      />
      <ThemedText
        variant="captionStrong"
        color={reason ? 'caption' : 'secondary'}
        isCentered
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: spacingScale.xs },
  halfWidth: { minWidth: '45%' },
});
