import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const ITEM = { itemType: 'listing', itemId: 'listing-id' };

async function submitReport() {
  await selectOption('Asks for money');
  await userEvent.paste(
    screen.getByLabelText(/Tell us more/),
    'They charge a fee',
  );
  await pressButton('Send report');
}

test('sends the reason and the details', async () => {
  const { server } = await renderScreen('ReportForm', ITEM);
  server.on('POST', '/reports', () => null);

  await submitReport();

  expect(await screen.findByText(/We’ll look into it/)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/reports')).toMatchObject([
    {
      body: { ...ITEM, reason: 'asks_for_money', details: 'They charge a fee' },
    },
  ]);
});

test('cannot be sent without a reason', async () => {
  await renderScreen('ReportForm', ITEM);

  expect(
    await screen.findByRole('button', { name: /Send report/ }),
  ).toBeDisabled();
});

test('keeps the details when sending fails', async () => {
  const { server } = await renderScreen('ReportForm', ITEM);
  server.respondWithTimeout('POST', '/reports');

  await submitReport();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('They charge a fee')).toBeOnTheScreen();
});

test('a screen that opens while the report is being sent stays open', async () => {
  const { server, runtime } = await renderScreen('ReportForm', ITEM);
  let sendResponse;
  server.on(
    'POST',
    '/reports',
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await submitReport();
  await act(async () => runtime.incomingLinks.openItem('notification', '1'));

  await act(async () => sendResponse(null));
  await screen.findByText(/We’ll look into it/);

  expect(
    screen.getByRole('heading', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});
