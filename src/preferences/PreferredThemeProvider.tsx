import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme, View } from 'react-native';
import {
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ThemeProvider } from '../theme/ThemeProvider';
import { usePreferences } from './usePreferences';

/** Provides the theme that results from the user's preferences and the system's settings. */
export function PreferredThemeProvider({ children }: PropsWithChildren) {
  const { appearance, isMotionReduced, language } = usePreferences();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isReducedMotion = useSystemReducedMotion() || isMotionReduced;

  return (
    <ThemeProvider
      colorScheme={appearance === 'system' ? systemColorScheme : appearance}
      language={language}
      isReducedMotion={isReducedMotion}
    >
      {isReducedMotion && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <RootView>{children}</RootView>
    </ThemeProvider>
  );
}

function useSystemReducedMotion(): boolean {
  // Reanimated's hook is synchronous, but reports only the setting at launch.
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

function RootView({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.root}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
