import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { controlSizes } from '../theme/controlSizes';
import { useTheme } from '../theme/useTheme';
import { toastRenderers } from './toastRenderers';

export function ToastHost() {
  const { animationDuration } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastRenderers}
      // Below the navigation bar, so that the back button stays reachable.
      topOffset={insets.top + controlSizes.height}
      animationConfig={{ type: 'timing', duration: animationDuration }}
    />
  );
}
