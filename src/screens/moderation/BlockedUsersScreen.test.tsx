import { screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  disconnectNetwork,
  pressButton,
} from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { getPage } from '../../../dev/testing/responses';

async function renderBlockedUsers() {
  const server = createServer();
  let users = [
    { userId: 'user-id', firstName: 'Sarp', createdAt: '2027-01-02T10:00:00Z' },
  ];
  server.on('GET', '/me/blocks', ({ query }) => getPage(users, query));
  server.on('DELETE', '/me/blocks/{user_id}', ({ path }) => {
    users = users.filter(user => user.userId !== path.user_id);
  });
  const context = await renderScreen('BlockedUsers', undefined, { server });
  await screen.findByText('Sarp');
  return context;
}

test('unblocking removes the person from the list', async () => {
  await renderBlockedUsers();

  await pressButton('Unblock Sarp');

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});

test('Unblock is disabled offline', async () => {
  const { services } = await renderBlockedUsers();

  await disconnectNetwork(services);

  expect(screen.getByRole('button', { name: 'Unblock Sarp' })).toBeDisabled();
});
