import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createServer } from '../../dev/testing/createServer';
import { renderApp } from '../../dev/testing/renderApp';
import { renderComponent } from '../../dev/testing/renderComponent';
import { addListingRoutes } from '../../dev/testing/routes/listings';
import { getRestartOptions, startRuntime } from '../../dev/testing/testRuntime';
import { useTheme } from '../theme/useTheme';

function ThemeSummary() {
  const { colorScheme, isReducedMotion } = useTheme();
  return (
    <Text>{`${colorScheme}, ${isReducedMotion ? 'reduced' : 'full'} motion`}</Text>
  );
}

test('a new install uses the language and direction of the device', async () => {
  const { runtime, services } = await startRuntime({
    isSignedIn: false,
    language: 'ar',
  });

  expect(runtime.i18n.t('shell:tabs.Discover')).toBe('استكشف');
  expect(services.localization.store.getState().layoutDirection).toBe('rtl');
});

test('choosing Arabic is saved before the direction change restarts the app', async () => {
  const context = await startRuntime({ isSignedIn: false });
  let restartOptions;
  context.services.localization.store.subscribe(() => {
    restartOptions = getRestartOptions(context);
  });

  await context.runtime.preferences.setLanguage('ar');
  const { runtime, services } = await startRuntime(restartOptions);

  expect(runtime.i18n.language).toBe('ar');
  expect(services.localization.store.getState().layoutDirection).toBe('rtl');
});

test('a language change updates the profile’s locale', async () => {
  const { runtime, server } = await startRuntime();

  await runtime.preferences.setLanguage('tr');

  await waitFor(() => expect(server.user.locale).toBe('tr'));
});

test('a language chosen offline reaches the profile after reconnecting', async () => {
  const { runtime, server, services } = await startRuntime();
  services.network.store.setState({ isConnected: false });
  await runtime.preferences.setLanguage('tr');
  expect(server.user.locale).toBe('en');

  services.network.store.setState({ isConnected: true });

  await waitFor(() => expect(server.user.locale).toBe('tr'));
});

test('the appearance preference overrides the system’s colour scheme', async () => {
  const { runtime } = await renderComponent(<ThemeSummary />);

  await act(() => runtime.preferences.setAppearance('dark'));

  expect(screen.getByText('dark, full motion')).toBeOnTheScreen();
});

test('the reduced-motion preference reaches the theme', async () => {
  const { runtime } = await renderComponent(<ThemeSummary />);

  await act(() => runtime.preferences.setMotionReduced(true));

  expect(screen.getByText('light, reduced motion')).toBeOnTheScreen();
});

test('the appearance preference reaches the system’s own views', async () => {
  const { runtime, services } = await startRuntime();

  await runtime.preferences.setAppearance('dark');

  expect(services.systemAppearance.store.getState().appearance).toBe('dark');
});

test('a restart applies the stored appearance to the system’s own views', async () => {
  const context = await startRuntime();
  await context.runtime.preferences.setAppearance('dark');

  const { services } = await startRuntime(getRestartOptions(context));

  expect(services.systemAppearance.store.getState().appearance).toBe('dark');
});

test('a language change refetches open screens in that language', async () => {
  const server = createServer();
  addListingRoutes(server, []);
  const { runtime } = await renderApp({ server });
  await screen.findByText('Nothing here yet');

  await act(() => runtime.preferences.setLanguage('ru'));

  await waitFor(() =>
    expect(server.getRequests('GET', '/listings').at(-1).language).toBe('ru'),
  );
});
