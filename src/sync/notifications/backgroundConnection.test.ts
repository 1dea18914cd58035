import { waitFor } from '@testing-library/react-native';
import { returnToForeground } from '../../../dev/testing/appState';
import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';

function isServiceRunning({ services }) {
  return services.backgroundWork.store.getState().runningService !== null;
}

async function startWithService() {
  const context = await startRuntime();
  context.runtime.backgroundConnection.store.setState({ isEnabled: true });
  await waitFor(() => expect(isServiceRunning(context)).toBe(true));
  return context;
}

test('the service does not run until the user opts in', async () => {
  expect(isServiceRunning(await startRuntime())).toBe(false);
});

test('the service starts again after a restart', async () => {
  const context = await startRuntime(
    getRestartOptions(await startWithService()),
  );

  await waitFor(() => expect(isServiceRunning(context)).toBe(true));
});

test('returning to the app restarts a service that the system ended', async () => {
  const context = await startWithService();
  await context.services.backgroundWork.foregroundService.stop();

  returnToForeground();

  await waitFor(() => expect(isServiceRunning(context)).toBe(true));
});

test('opting out stops the service', async () => {
  const context = await startWithService();

  context.runtime.backgroundConnection.store.setState({ isEnabled: false });

  await waitFor(() => expect(isServiceRunning(context)).toBe(false));
});

test('sign-out stops the service', async () => {
  const context = await startWithService();

  await context.runtime.auth.signOut();

  expect(isServiceRunning(context)).toBe(false);
});
