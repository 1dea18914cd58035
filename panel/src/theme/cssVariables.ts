import { artworkColors } from '@damla/common/artworkColors';
import {
  type ColorScheme,
  palette,
  type ToneColors,
} from '@damla/common/palette';
import { type CSSVariablesResolver, darken } from '@mantine/core';

type Variable = [name: string, value: string];

function prefixVariables(
  prefix: string,
  colors: Record<string, string>,
): Variable[] {
  return Object.entries(colors).map(([name, color]) => [
    `${prefix}-${name}`,
    color,
  ]);
}

function getToneVariables([name, tone]: [string, ToneColors]): Variable[] {
  return prefixVariables(`--mantine-color-${name}`, {
    text: tone.text,
    filled: tone.fill,
    'filled-hover': darken(tone.fill, 0.1),
    light: tone.tint,
    'light-hover': `color-mix(in srgb, ${tone.tint}, ${tone.accent} 10%)`,
    'light-color': tone.text,
    outline: tone.accent,
    'outline-hover': tone.tint,
  });
}

function getSchemeVariables(scheme: ColorScheme): Record<string, string> {
  const { colors, tones } = palette[scheme];
  return Object.fromEntries([
    ...prefixVariables('--damla', colors),
    ...prefixVariables('--artwork', artworkColors[scheme]),
    ...Object.entries(tones).flatMap(getToneVariables),
    ...prefixVariables('--mantine-color', {
      text: colors.text,
      body: colors.card,
      dimmed: colors.textCaption,
      placeholder: colors.textCaption,
      anchor: tones.brand.text,
      error: tones.danger.text,
      default: colors.card,
      'default-hover': colors.muted,
      'default-border': colors.controlBorder,
    }),
  ]);
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: getSchemeVariables('light'),
  dark: getSchemeVariables('dark'),
});
