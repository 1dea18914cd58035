import { useIsLargeText } from './useIsLargeText';
import { useIsShortWindow } from './useIsShortWindow';

/** True in a short window and with large text, where a page's heading takes a smaller style. */
export function useIsCompactHeading(): boolean {
  const isShortWindow = useIsShortWindow();
  return useIsLargeText() || isShortWindow;
}
