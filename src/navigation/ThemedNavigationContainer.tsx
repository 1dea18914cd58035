import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { hideFailureToast } from '../components/showToast';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

function toNavigationTheme({
  colorScheme,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.brand.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.danger.fill,
    },
  };
}

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={theme.direction}
      onStateChange={hideFailureToast}
    >
      {children}
    </NavigationContainer>
  );
}
