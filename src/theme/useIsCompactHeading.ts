import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useIsShortWindow } from './useIsShortWindow';

/** True on a small phone and with enlarged text, where a page's heading takes a smaller style. */
export function useIsCompactHeading(): boolean {
  const isShortWindow = useIsShortWindow();
  return useIsNarrowLayout() || isShortWindow;
}
