import { useFontScale } from './useFontScale';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** True at font scales where side-by-side texts should be stacked instead. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
