import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacingScale } from '../theme/spacingScale';

/** The padding below a control at the bottom edge of the screen. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS inset includes a margin; Android's ends at the navigation bar.
  return Platform.OS === 'android'
    ? bottom + spacingScale.md
    : Math.max(bottom, spacingScale.md);
}
