import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { toastRenderers } from './toastRenderers';

export function ToastHost() {
  const { animationDuration } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastRenderers}
      topOffset={insets.top + spacingScale.sm}
      animationConfig={{ type: 'timing', duration: animationDuration }}
    />
  );
}
