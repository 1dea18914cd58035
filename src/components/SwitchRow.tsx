import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import type { InfoRowProps } from './InfoRow';
import { ListRow } from './ListRow';
import { PressableSurface } from './PressableSurface';
import {
  useDisabledReason,
  type DisabledReasonProps,
} from './useDisabledReason';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps
  extends Omit<InfoRowProps, 'trailing'>, DisabledReasonProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch: one touch target and one screen reader element. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const { direction, animationDuration } = useTheme();
  const styles = useStyles();
  const isDisabled = Boolean(useDisabledReason(rowProps));
  const checkedOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? checkedOffset : 0, {
          duration: animationDuration,
        }),
      },
    ],
  }));

  return (
    <PressableSurface
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.checkedTrack,
              isDisabled && styles.disabledTrack,
            ]}
          >
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: cornerRadii.full,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: { backgroundColor: tones.brand.fill },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: cornerRadii.full,
    backgroundColor: colors.onFill,
  },
}));
