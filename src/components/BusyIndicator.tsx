import Hourglass from 'lucide-react-native/icons/hourglass';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useTheme } from '../theme/useTheme';

interface BusyIndicatorProps extends Pick<ViewProps, 'style'> {
  color?: string;
  /** Without it, the indicator is hidden from screen readers. */
  label?: string;
}

/** A spinner, or a static hourglass under reduced motion. */
export function BusyIndicator({ color, label, style }: BusyIndicatorProps) {
  const { foregroundColors, isReducedMotion } = useTheme();
  const indicatorColor = color ?? foregroundColors.brand;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.container, style]}
    >
      {isReducedMotion ? (
        <Hourglass size={20} color={indicatorColor} />
      ) : (
        <ActivityIndicator aria-hidden color={indicatorColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
