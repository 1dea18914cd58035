import { useMutation } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { useCurrentUser } from '../auth/useCurrentUser';
import { updateMeMutation } from './generated/@tanstack/react-query.gen';

function RenameForm({ meta }) {
  const user = useCurrentUser();
  const mutation = useMutation({ ...updateMeMutation(), meta });

  return (
    <>
      <Button
        title="Rename"
        onPress={() => mutation.mutate({ body: { displayName: 'Ada' } })}
      />
      <Text>{`${mutation.status}: ${user.displayName}`}</Text>
    </>
  );
}

function pressRename() {
  return userEvent.press(screen.getByRole('button', { name: 'Rename' }));
}

test('a mutation refetches the queries of the tags that it declares', async () => {
  await renderComponent(<RenameForm meta={{ invalidates: ['me'] }} />);

  await pressRename();

  expect(await screen.findByText('success: Ada')).toBeOnTheScreen();
});

test('a mutation leaves the queries of other tags alone', async () => {
  await renderComponent(<RenameForm meta={{ invalidates: ['listings'] }} />);

  await pressRename();

  expect(await screen.findByText('success: Deniz Yıldız')).toBeOnTheScreen();
});

test('a conflict refetches the declared tags', async () => {
  const { server } = await renderComponent(
    <RenameForm meta={{ invalidates: ['me'] }} />,
  );
  server.user.displayName = 'Leyla';
  server.respondWithError('PATCH', '/me', 409, 'conflict');

  await pressRename();

  expect(await screen.findByText('error: Leyla')).toBeOnTheScreen();
});

test('a failure shows a translated toast', async () => {
  const { server } = await renderComponent(<RenameForm />, { language: 'tr' });
  server.respondWithError('PATCH', '/me', 403, 'forbidden');

  await pressRename();

  expect(
    await screen.findByText('Bu işlem için yetkin yok.'),
  ).toBeOnTheScreen();
});

test('an error code from a newer server shows the general message', async () => {
  const { server } = await renderComponent(<RenameForm />);
  server.respondWithError('PATCH', '/me', 409, 'future_code');

  await pressRename();

  expect(
    await screen.findByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
});

test('a failure that the form handles shows no toast', async () => {
  const { server } = await renderComponent(
    <RenameForm meta={{ isErrorHandled: true }} />,
  );
  server.respondWithError('PATCH', '/me', 403, 'forbidden');

  await pressRename();

  await screen.findByText(/^error/);
  expect(screen.queryByText(/permission/)).toBeNull();
});

test('an offline mutation fails at once and is not sent after reconnecting', async () => {
  const { server, services } = await renderComponent(<RenameForm />);
  await act(async () =>
    services.network.store.setState({ isConnected: false }),
  );

  await pressRename();
  await screen.findByText(/can’t reach Damla/);
  await act(async () => services.network.store.setState({ isConnected: true }));

  expect(server.getRequests('PATCH', '/me')).toEqual([]);
});
