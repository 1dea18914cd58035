export type ColorScheme = 'light' | 'dark';

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

export interface ToneColors {
  /** Solid background for `onFill` text. */
  fill: string;
  /** Soft background for the tone's `text`. */
  tint: string;
  /** Text and icons on the page, a card or the tone's `tint`. */
  text: string;
  /** Graphics without text: progress bars, selection borders and edges. */
  accent: string;
}

const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  muted: '#F3F4F6',
  skeleton: '#ECEEF2',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  fieldBorder: '#868E9C',
  text: '#111827',
  textSecondary: '#4B5563',
  textCaption: '#6B7280',
  onFill: '#FFFFFF',
  inverse: '#1F2937',
  onInverse: '#FFFFFF',
  header: '#5B4DFF',
  headerDanger: '#C81E3A',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(17, 24, 39, 0.5)',
  cameraBackground: '#05070D',
  qrModule: '#111827',
  qrBackground: '#FFFFFF',
};

export interface Palette {
  colors: Record<keyof typeof lightColors, string>;
  tones: Record<Tone, ToneColors>;
}

export const palette: Record<ColorScheme, Palette> = {
  light: {
    colors: lightColors,
    tones: {
      brand: {
        fill: '#5B4DFF',
        tint: '#F0EFFF',
        text: '#5243C9',
        accent: '#5B4DFF',
      },
      success: {
        fill: '#15803D',
        tint: '#ECFDF5',
        text: '#15803D',
        accent: '#16A34A',
      },
      warning: {
        fill: '#B45309',
        tint: '#FFFBEB',
        text: '#B45309',
        accent: '#D97706',
      },
      danger: {
        fill: '#C81E3A',
        tint: '#FEF1F3',
        text: '#C81E3A',
        accent: '#C81E3A',
      },
      neutral: {
        fill: '#4B5563',
        tint: '#F3F4F6',
        text: '#4B5563',
        accent: '#868E9C',
      },
    },
  },
  dark: {
    colors: {
      ...lightColors,
      page: '#0B0F1A',
      card: '#161C2B',
      muted: '#1F2738',
      skeleton: '#242D40',
      border: '#2A3347',
      controlBorder: '#3D4860',
      fieldBorder: '#6B7280',
      text: '#F3F4F6',
      textSecondary: '#C3C9D5',
      textCaption: '#9CA3AF',
      inverse: '#E5E7EB',
      onInverse: '#111827',
      header: '#2F2794',
      headerDanger: '#7F1528',
      scrim: 'rgba(0, 0, 0, 0.66)',
    },
    tones: {
      brand: {
        fill: '#5B4DFF',
        tint: '#25225A',
        text: '#B3ABFF',
        accent: '#8F85FF',
      },
      success: {
        fill: '#15803D',
        tint: '#0F3026',
        text: '#6EE7B7',
        accent: '#16A34A',
      },
      warning: {
        fill: '#B45309',
        tint: '#382A0C',
        text: '#FCD34D',
        accent: '#D97706',
      },
      danger: {
        fill: '#C81E3A',
        tint: '#3F1620',
        text: '#FF9AA8',
        accent: '#F0526B',
      },
      neutral: {
        fill: '#4B5563',
        tint: '#1F2738',
        text: '#C3C9D5',
        accent: '#6B7280',
      },
    },
  },
};
