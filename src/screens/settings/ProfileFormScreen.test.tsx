import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

async function editName() {
  const context = await renderScreen('Preferences', undefined);
  await pressButton(/Edit name/);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Deniz Kaya');
  return context;
}

test('returns to the settings with the saved name', async () => {
  await editName();

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Deniz Kaya/ }),
  ).toBeOnTheScreen();
});

test('keeps the typed name when saving fails', async () => {
  const { server } = await editName();
  server.respondWithError('PATCH', '/me', 500, 'internal_error');

  await pressButton('Save');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Deniz Kaya')).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  await editName();

  await pressButton('Back');

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});
