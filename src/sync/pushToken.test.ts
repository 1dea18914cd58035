import { waitFor } from '@testing-library/react-native';
import { startRuntime } from '../../dev/testing/testRuntime';

test('the installation’s push token moves to each new session', async () => {
  const { runtime, server } = await startRuntime();
  await waitFor(() => expect(server.user.pushToken).not.toBeNull());
  const { pushToken } = server.user;
  await runtime.auth.signOut();
  server.user.pushToken = null;

  await runtime.auth.signIn('second-token');

  await waitFor(() =>
    expect(server.getRequests('PUT', '/me/push-token').at(-1)).toMatchObject({
      sessionToken: 'second-token',
      body: { pushToken },
    }),
  );
});
