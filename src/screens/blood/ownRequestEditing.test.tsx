import { act, screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addBloodRoutes,
  CONTACT_PHONE,
  createBloodRequest,
} from '../../../dev/testing/routes/blood';

async function renderOwnRequest(overrides = {}) {
  const server = createServer();
  const request = createBloodRequest({
    isOwn: true,
    contactPhone: CONTACT_PHONE,
    ...overrides,
  });
  addBloodRoutes(server, [request]);
  return renderScreen(
    'BloodRequestDetail',
    { requestId: request.id },
    { server },
  );
}

test('a repost keeps the details and asks for a new deadline', async () => {
  await renderOwnRequest({ status: 'expired' });

  await pressButton('Post again');

  expect(await screen.findByLabelText('Contact phone')).toHaveDisplayValue(
    '+90 501 234 56 78',
  );
  expect(screen.getByText('Choose a time')).toBeOnTheScreen();
});

test('an edit returns to the request, which shows the change', async () => {
  await renderOwnRequest();
  await pressButton('Edit call');

  await pressButton('One unit more');
  await pressButton('Save changes');

  expect(await screen.findByText('4 units needed')).toBeOnTheScreen();
});

test.each([
  [409, 'city_change_limit_reached', /already moved to 2 other cities/],
  [429, 'rate_limited', /changed too often/],
])(
  'an edit refused with %i %s is explained',
  async (status, code, expectedText) => {
    const { server } = await renderOwnRequest();
    server.respondWithError(
      'PATCH',
      '/blood-requests/{request_id}',
      status,
      code,
    );
    await pressButton('Edit call');

    await pressButton('Save changes');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a saved edit leaves a screen that opened meanwhile on top', async () => {
  const { runtime, server } = await renderOwnRequest();
  let sendResponse;
  server.on(
    'PATCH',
    '/blood-requests/{request_id}',
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await pressButton('Edit call');
  await pressButton('Save changes');

  await act(async () => runtime.incomingLinks.openItem('donation', 'id'));
  await act(async () => sendResponse(createBloodRequest()));

  await screen.findByText('Changes saved');
  expect(screen.getByRole('heading', { name: 'Donation' })).toBeOnTheScreen();
});
