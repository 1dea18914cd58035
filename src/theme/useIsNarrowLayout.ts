import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone or with enlarged text, where a label has no room for an action beside it. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
