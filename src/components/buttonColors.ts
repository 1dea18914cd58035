import type { Tone } from '@damla/common/palette';
import type { ForegroundColor, Theme } from '../theme/theme';

export type ActionButtonVariant = 'solid' | 'outline' | 'tinted' | 'ghost';

interface ButtonAppearance {
  variant: ActionButtonVariant;
  tone: Tone;
  isDisabled: boolean;
}

interface ButtonColors {
  foreground: ForegroundColor;
  backgroundColor: string;
  borderColor: string;
}

export function getButtonColors(
  { colors, tones }: Theme,
  { variant, tone, isDisabled }: ButtonAppearance,
): ButtonColors {
  const borderColor = 'transparent';
  if (isDisabled) {
    return variant === 'ghost'
      ? { foreground: 'caption', backgroundColor: 'transparent', borderColor }
      : { foreground: 'caption', backgroundColor: colors.border, borderColor };
  }

  switch (variant) {
    case 'solid':
      return {
        foreground: 'onFill',
        backgroundColor: tones[tone].fill,
        borderColor,
      };
    case 'tinted':
      return {
        foreground: tone,
        backgroundColor: tones[tone].tint,
        borderColor,
      };
    case 'ghost':
      return { foreground: tone, backgroundColor: 'transparent', borderColor };
    case 'outline':
      return {
        foreground: tone === 'neutral' ? 'text' : tone,
        backgroundColor: colors.card,
        borderColor:
          tone === 'neutral' ? colors.controlBorder : tones[tone].accent,
      };
  }
}
