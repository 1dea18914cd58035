import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetProvider } from './components/SheetProvider';
import { ToastHost } from './components/ToastHost';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { PreferredThemeProvider } from './preferences/PreferredThemeProvider';
import type { AppRuntime } from './runtime';
import { RuntimeContext } from './runtimeContext';
import { ServicesProvider, useServices } from './services';

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>) {
  return (
    <RuntimeContext value={runtime}>
      <ServicesProvider services={runtime.services}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <InterfaceProviders>{children}</InterfaceProviders>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesProvider>
    </RuntimeContext>
  );
}

function InterfaceProviders({ children }: PropsWithChildren) {
  const { translation } = useServices();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PreferredThemeProvider>
            <ErrorBoundary>
              <ThemedNavigationContainer>
                {/* Innermost, because a sheet's content renders here and needs every context. */}
                <SheetProvider>{children}</SheetProvider>
              </ThemedNavigationContainer>
            </ErrorBoundary>
            <translation.Host />
            <ToastHost />
          </PreferredThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
