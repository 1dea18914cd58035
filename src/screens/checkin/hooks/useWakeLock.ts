import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../services';

/** Keep the display on while the screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));
}
