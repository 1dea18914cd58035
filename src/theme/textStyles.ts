import { LANGUAGES, type Language } from '@damla/common/languages';

/** Limits text scaling in bars and headers, which would otherwise fill the screen. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** Titles stop scaling at this size, above which a long word is wider than a phone. */
export const MAX_SCALED_FONT_SIZE = 40;

type WeightName = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type TextStyles = ReturnType<typeof createTextStyles>;
export type TextVariant = keyof TextStyles;

/** Each weight is its own font family, so a style never sets `fontWeight`. */
export function createTextStyles(language: Language) {
  const family = LANGUAGES[language].fontFamily;
  const createStyle = (
    weight: WeightName,
    fontSize: number,
    lineHeight: number,
  ): FontStyle => ({
    fontFamily: `${family}-${weight}`,
    fontSize,
    lineHeight,
  });

  return {
    display: createStyle('Bold', 30, 40),
    headline: createStyle('SemiBold', 26, 36),
    title: createStyle('SemiBold', 22, 30),
    heading: createStyle('SemiBold', 18, 26),
    subheading: createStyle('SemiBold', 16, 22),
    bodyLarge: createStyle('Regular', 16, 24),
    body: createStyle('Regular', 14, 20),
    label: createStyle('Medium', 14, 20),
    labelStrong: createStyle('SemiBold', 14, 20),
    caption: createStyle('Regular', 12, 17),
    captionStrong: createStyle('Medium', 12, 17),
  };
}
