/** The real picker is a system dialog, so its fake is independent of the app's theme. */
export const PICKER_COLORS = {
  light: {
    surface: '#FFFFFF',
    text: '#111827',
    accent: '#5243C9',
    selection: '#F0EFFF',
  },
  dark: {
    surface: '#1F2738',
    text: '#F3F4F6',
    accent: '#B3ABFF',
    selection: '#25225A',
  },
};

export type PickerColors = typeof PICKER_COLORS.light;
