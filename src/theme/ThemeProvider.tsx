import { createContext, useMemo, type PropsWithChildren } from 'react';
import { createTheme, type Theme, type ThemeOptions } from './theme';

export const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  colorScheme,
  language,
  isReducedMotion,
  children,
}: PropsWithChildren<ThemeOptions>) {
  const theme = useMemo(
    () => createTheme({ colorScheme, language, isReducedMotion }),
    [colorScheme, language, isReducedMotion],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
