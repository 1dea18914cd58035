import {
  LANGUAGES,
  type Language,
  type TextDirection,
} from '@damla/common/languages';
import {
  palette,
  type ColorScheme,
  type Palette,
  type Tone,
} from '@damla/common/palette';
import { artworkColors, type ArtworkColors } from '@damla/common/artworkColors';
import { createTextStyles, type TextStyles } from './textStyles';

const ANIMATION_DURATION_MS = 220;

/** The `color` of `ThemedText` and `ThemedIcon`. */
export type ForegroundColor =
  'text' | 'secondary' | 'caption' | 'onFill' | 'onInverse' | Tone;

export interface ThemeOptions {
  colorScheme: ColorScheme;
  language: Language;
  isReducedMotion: boolean;
}

export interface Theme extends Palette {
  colorScheme: ColorScheme;
  foregroundColors: Record<ForegroundColor, string>;
  artwork: ArtworkColors;
  textStyles: TextStyles;
  direction: TextDirection;
  isReducedMotion: boolean;
  /** Milliseconds; 0 under reduced motion. */
  animationDuration: number;
}

export function createTheme({
  colorScheme,
  language,
  isReducedMotion,
}: ThemeOptions): Theme {
  const { colors, tones } = palette[colorScheme];

  return {
    colorScheme,
    colors,
    tones,
    foregroundColors: {
      text: colors.text,
      secondary: colors.textSecondary,
      caption: colors.textCaption,
      onFill: colors.onFill,
      onInverse: colors.onInverse,
      brand: tones.brand.text,
      success: tones.success.text,
      warning: tones.warning.text,
      danger: tones.danger.text,
      neutral: tones.neutral.text,
    },
    artwork: artworkColors[colorScheme],
    textStyles: createTextStyles(language),
    direction: LANGUAGES[language].direction,
    isReducedMotion,
    animationDuration: isReducedMotion ? 0 : ANIMATION_DURATION_MS,
  };
}
