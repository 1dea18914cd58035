import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/**
 * Returns a `useStyles` hook for styles that depend on the theme. The style
 * sheet is created once per theme and shared by all component instances.
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(defineStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
