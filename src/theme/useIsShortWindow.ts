import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 700;

/** True on phones where full-size headings would push the controls off screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
