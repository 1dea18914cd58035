import { useDocumentVisibility } from '@mantine/hooks';
import { useEffect } from 'react';

/**
 * While `isActive`, hide the browser's controls and keep the screen awake. A browser may lack or
 * refuse either, which leaves the page usable. `onExit` is called when the user leaves full screen.
 */
export function usePresentationMode(
  isActive: boolean,
  onExit: () => void,
): void {
  const isVisible = useDocumentVisibility() === 'visible';

  useEffect(() => {
    if (!isActive || !document.fullscreenEnabled) {
      return;
    }
    function handleChange(): void {
      if (!document.fullscreenElement) {
        onExit();
      }
    }
    document.documentElement.requestFullscreen().catch(() => null);
    document.addEventListener('fullscreenchange', handleChange);
    return () => {
      document.removeEventListener('fullscreenchange', handleChange);
      if (document.fullscreenElement) {
        document.exitFullscreen();
      }
    };
  }, [isActive, onExit]);

  // Hiding the tab releases the lock, so each return requests it again.
  useEffect(() => {
    if (isActive && isVisible && 'wakeLock' in navigator) {
      const request = navigator.wakeLock.request().catch(() => null);
      return () => {
        request.then(lock => lock?.release());
      };
    }
  }, [isActive, isVisible]);
}
