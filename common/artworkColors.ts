import type { ColorScheme } from './palette';

const lightArtworkColors = {
  backdrop: '#F0EFFF',
  skyline: '#E0DEFF',
  outline: '#C2BCFF',
  paper: '#FFFFFF',
  cloud: '#FFFFFF',
  grassFar: '#A7F3D0',
  grassNear: '#6EE7B7',
  leafLight: '#34D399',
  leaf: '#22C55E',
  green: '#16A34A',
  trunk: '#14532D',
  violet: '#5B4DFF',
  gold: '#FBBF24',
  amber: '#F59E0B',
  rose: '#F0526B',
  orchid: '#C94FD8',
  azure: '#0E9BDB',
  teal: '#0D9488',
  slate: '#7C8AA0',
  white: '#FFFFFF',
  ink: '#23215E',
  trousers: '#23215E',
  hairBlack: '#111827',
  hairBrown: '#92400E',
  skinDark: '#9A5B3C',
  skinMedium: '#E0A27C',
  skinLight: '#F6C7A4',
};

export type ArtworkColors = Record<keyof typeof lightArtworkColors, string>;

export const artworkColors: Record<ColorScheme, ArtworkColors> = {
  light: lightArtworkColors,
  dark: {
    ...lightArtworkColors,
    backdrop: '#25225A',
    skyline: '#39348A',
    outline: '#6F66D6',
    paper: '#171540',
    cloud: '#454094',
    grassFar: '#14543F',
    grassNear: '#177052',
    trunk: '#0F7B54',
    violet: '#7C70FF',
    trousers: '#5A54B8',
  },
};
