import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { controlSizes } from '../theme/controlSizes';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBackground, type HeaderTone } from './HeaderBackground';
import { ScreenBody, type ScrollOptions } from './ScreenBody';

export const HeaderToneContext = createContext<HeaderTone>('brand');

interface TabScreenLayoutProps extends ScrollOptions, PropsWithChildren {
  tone?: HeaderTone;
  floatingAction?: ReactNode;
}

/** A tab root. Its scrolling content must start with a `TabHeader`. */
export function TabScreenLayout({
  tone = 'brand',
  floatingAction,
  ...bodyProps
}: TabScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <HeaderToneContext value={tone}>
        <ScreenBody
          {...bodyProps}
          hasTabHeader
          bottomInset={
            floatingAction ? controlSizes.height + spacingScale.sm : 0
          }
        />
      </HeaderToneContext>
      <HeaderBackground
        tone={tone}
        style={[styles.statusBarBackground, { height: insets.top }]}
      />
      {floatingAction ? (
        <View style={styles.floatingAction}>{floatingAction}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBarBackground: {
    position: 'absolute',
    zIndex: 2,
    top: 0,
    start: 0,
    end: 0,
  },
  floatingAction: {
    position: 'absolute',
    zIndex: 2,
    start: spacingScale.gutter,
    end: spacingScale.gutter,
    bottom: spacingScale.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
}));
