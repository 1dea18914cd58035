import { createQueryClient } from '@damla/common/api/queryClient';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { CACHE_MAX_AGE_MS } from './persistedCache';

export { invalidateTags } from '@damla/common/api/invalidation';

function subscribeToAppFocus(
  setFocused: (isFocused: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function createAppQueryClient(): QueryClient {
  focusManager.setEventListener(subscribeToAppFocus);
  return createQueryClient(CACHE_MAX_AGE_MS);
}
