import { useContext } from 'react';
import type { Theme } from './theme';
import { ThemeContext } from './ThemeProvider';

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider ancestor.');
  }
  return theme;
}
