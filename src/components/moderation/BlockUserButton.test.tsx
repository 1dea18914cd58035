import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/interactions';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { BlockUserButton } from './BlockUserButton';

const BLOCK_URL = '/me/blocks/{user_id}';

async function openConfirmation() {
  const onBlocked = jest.fn();
  const { server } = await renderComponent(
    <BlockUserButton userId="user-id" onBlocked={onBlocked} />,
  );
  server.on('PUT', BLOCK_URL, () => null);
  await pressButton('Block this person');
  return { server, onBlocked };
}

test('blocks the user after confirmation', async () => {
  const { server, onBlocked } = await openConfirmation();

  await pressButton('Yes, block');

  expect(await screen.findByText(/^Blocked/)).toBeOnTheScreen();
  expect(server.getRequests('PUT', BLOCK_URL)).toMatchObject([
    { path: { user_id: 'user-id' } },
  ]);
  expect(onBlocked).toHaveBeenCalledTimes(1);
});

test('cancelling blocks nobody', async () => {
  const { server } = await openConfirmation();

  await pressButton('Cancel');

  expect(server.getRequests('PUT', BLOCK_URL)).toEqual([]);
});
