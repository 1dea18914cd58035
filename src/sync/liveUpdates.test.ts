import { SESSION_TOKEN } from '../../dev/testing/routes/accounts';
import { startRuntime } from '../../dev/testing/testRuntime';

const TAGS = ['listings', 'certificates', 'notifications'];

test.each([
  [{ type: 'change', tags: ['listings'] }, ['listings']],
  [{ type: 'application_accepted' }, ['notifications']],
  [{ type: 'ready' }, TAGS],
  [{ type: 'heartbeat' }, []],
])('%j invalidates %j', async (message, expectedTags) => {
  const { runtime, pushGateway } = await startRuntime();
  for (const tag of TAGS) {
    runtime.queryClient.setQueryData([{ tags: [tag] }], 'data');
  }

  pushGateway.send(SESSION_TOKEN, message);

  const invalidatedTags = TAGS.filter(
    tag => runtime.queryClient.getQueryState([{ tags: [tag] }]).isInvalidated,
  );
  expect(invalidatedTags).toEqual(expectedTags);
});

test('a message for a signed-out user does not reach the next user of the phone', async () => {
  const { runtime, pushGateway } = await startRuntime();
  const listener = jest.fn();
  pushGateway.onReceive(listener);
  await runtime.auth.signOut();
  await runtime.auth.signIn('second-token');

  pushGateway.send(SESSION_TOKEN, { type: 'application_accepted' });

  expect(listener).not.toHaveBeenCalled();
  expect([...pushGateway.registeredTokens]).toEqual(['second-token']);
});
