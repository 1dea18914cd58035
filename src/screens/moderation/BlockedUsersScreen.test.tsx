import { screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { getPage } from '../../../dev/testing/responses';

test('unblocking removes the person from the list', async () => {
  const server = createServer();
  let users = [
    { userId: 'user-id', firstName: 'Sarp', createdAt: '2027-01-02T10:00:00Z' },
  ];
  server.on('GET', '/me/blocks', ({ query }) => getPage(users, query));
  server.on('DELETE', '/me/blocks/{user_id}', ({ path }) => {
    users = users.filter(user => user.userId !== path.user_id);
  });
  await renderScreen('BlockedUsers', undefined, { server });

  await pressButton('Unblock Sarp');

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});
