import { useUnhandledMutationErrors } from '@damla/common/api/useUnhandledMutationErrors';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { controlSizes } from '../theme/controlSizes';
import { useTheme } from '../theme/useTheme';
import { showToast } from './showToast';
import { toastRenderers } from './toastRenderers';

function showErrorToast(message: string): void {
  showToast({ tone: 'danger', message });
}

/** Displays the toasts of `showToast` and of failed mutations. */
export function ToastHost() {
  const { animationDuration } = useTheme();
  const insets = useSafeAreaInsets();
  useUnhandledMutationErrors(showErrorToast);

  return (
    <Toast
      config={toastRenderers}
      // Below the navigation bar, so that the back button stays reachable.
      topOffset={insets.top + controlSizes.height}
      animationConfig={{ type: 'timing', duration: animationDuration }}
    />
  );
}
