import { createQueryClient } from '@damla/common/api/queryClient';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { CACHE_MAX_AGE_MS } from './persistedCache';

function subscribeToAppFocus(
  setFocused: (isFocused: boolean) => void,
): () => void {
  // A background task starts the process without any change of state.
  setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function createAppQueryClient(): QueryClient {
  focusManager.setEventListener(subscribeToAppFocus);
  return createQueryClient(CACHE_MAX_AGE_MS);
}
