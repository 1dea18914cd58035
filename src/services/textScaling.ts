import type { ComponentType } from 'react';
import type { TextProps } from 'react-native';

/** The device's text size setting. */
export interface TextScalingService {
  /** Applies the font scale, within `allowFontScaling` and `maxFontSizeMultiplier`. */
  Text: ComponentType<TextProps>;
  useFontScale(): number;
}
