import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, renderScreen } from '../../../dev/testing/renderApp';
import {
  createUser,
  SESSION_TOKEN,
} from '../../../dev/testing/routes/accounts';
import {
  addBloodRoutes,
  CONTACT_PHONE,
  createBloodRequest,
  createBloodResponse,
} from '../../../dev/testing/routes/blood';

const ANSWERED = {
  hasResponded: true,
  responderCount: 1,
  contactPhone: CONTACT_PHONE,
};
const OWN = { isOwn: true, contactPhone: CONTACT_PHONE };

async function renderDetail(
  overrides = {},
  { server = createServer(), language } = {},
) {
  const request = createBloodRequest(overrides);
  const responses = [];
  addBloodRoutes(server, [request], responses);
  const context = await renderScreen(
    'BloodRequestDetail',
    { requestId: request.id },
    { server, language },
  );
  await screen.findByText(new RegExp(request.hospitalName));
  return { ...context, request, responses };
}

test('directions pass the name and address of the hospital as text', async () => {
  const { services } = await renderDetail();

  await pressButton('Get directions');

  expect(services.links.store.getState().openedDirections).toEqual([
    { address: 'Marmara Shore Hospital, Rıhtım Cd. 14, Kadıköy, İstanbul' },
  ]);
});

test('a phone without a maps app says so', async () => {
  const { services } = await renderDetail();
  services.links.openDirections = () =>
    Promise.reject(new Error('No handler.'));

  await pressButton('Get directions');

  expect(await screen.findByText(/couldn’t open a maps app/)).toBeOnTheScreen();
});

test('the contact phone never reaches unencrypted storage', async () => {
  const { runtime, services } = await renderDetail(ANSWERED);
  const getStoredText = () =>
    JSON.stringify(services.keyValueStorage.store.getState());

  runtime.queryClient.setQueryData(['marker'], 'saved after the detail');
  await waitFor(() =>
    expect(getStoredText()).toContain('saved after the detail'),
  );

  expect(getStoredText()).not.toContain(CONTACT_PHONE);
});

test('a responder can call the contact phone', async () => {
  const { services } = await renderDetail(ANSWERED);

  await pressButton('Call');

  expect(services.links.store.getState().openedUrls).toEqual([
    'tel:+905012345678',
  ]);
});

test('withdrawing hides the phone and allows another offer', async () => {
  await renderDetail(ANSWERED);

  await pressButton('I can’t make it');
  await pressButton('Yes, withdraw');

  expect(await screen.findByText('I can help')).toBeOnTheScreen();
  expect(screen.queryByText('+90 501 234 56 78')).toBeNull();
});

test('a cached request past its deadline is closed and hides the phone', async () => {
  await renderDetail({ ...ANSWERED, neededBy: '2020-01-01T00:00:00Z' });

  expect(screen.getByText('This call has ended')).toBeOnTheScreen();
  expect(screen.queryByText('+90 501 234 56 78')).toBeNull();
});

test('an incompatible donor is warned', async () => {
  await renderDetail({ isMatch: false });

  expect(screen.getByText(/can’t receive your type/)).toBeOnTheScreen();
});

test('the share text has the local deadline, and neither the phone nor the note', async () => {
  const { services, request } = await renderDetail({
    ...ANSWERED,
    neededBy: '2099-03-10T15:00:00Z',
  });

  await pressButton('Share this call');

  expect(services.sharing.store.getState().sharedContents).toEqual([
    {
      title: 'A+ blood needed',
      message:
        'Urgent: A+ blood needed (3 units) at Marmara Shore Hospital, İstanbul, by Tue 10 Mar, 18:00. Can you give, or pass this on?',
      url: request.shareUrl,
    },
  ]);
});

test('a member can pin the request in a community', async () => {
  const pinUrl = '/blood-requests/{request_id}/pins/{community_id}';
  const pin = {
    communityId: 'campus',
    communityName: 'Campus Volunteers',
    isPinned: false,
  };
  const server = createServer(createUser({ communityIds: [pin.communityId] }));
  server.on('GET', '/blood-requests/{request_id}/pins', () => ({
    items: [pin],
    nextCursor: null,
  }));
  server.on('PUT', pinUrl, () => Object.assign(pin, { isPinned: true }));
  const { request } = await renderDetail({}, { server });
  await pressButton('Share this call');

  fireEvent.press(await screen.findByText('Campus Volunteers'));

  await waitFor(() =>
    expect(server.getRequests('PUT', pinUrl)).toMatchObject([
      { path: { request_id: request.id, community_id: 'campus' } },
    ]),
  );
});

test('the creator sees a responder arrive', async () => {
  const { pushGateway, request, responses } = await renderDetail(OWN);
  request.responderCount = responses.push(
    createBloodResponse(request.id, 'Ali Kaya'),
  );

  await act(async () =>
    pushGateway.send(SESSION_TOKEN, {
      type: 'change',
      tags: ['blood'],
      itemId: request.id,
    }),
  );

  expect(await screen.findByText('Ali Kaya')).toBeOnTheScreen();
  expect(await screen.findByText('1 donor coming')).toBeOnTheScreen();
});

test.each([
  ['Mark as fulfilled', 'Yes, we have enough', 'Donors were found'],
  ['Cancel this call', 'Yes, cancel it', 'This call was cancelled'],
])(
  '"%s" closes the request after confirmation',
  async (action, confirmation, result) => {
    await renderDetail(OWN);

    await pressButton(action);
    await pressButton(confirmation);

    expect(await screen.findByText(result)).toBeOnTheScreen();
  },
);

test('a removed request cannot be posted again', async () => {
  await renderDetail({ ...OWN, status: 'cancelled', isRemoved: true });

  expect(screen.getByText('This call was removed')).toBeOnTheScreen();
  expect(screen.queryByText('Post again')).toBeNull();
});

test('the phone and the blood type keep their order in Arabic', async () => {
  await renderDetail({ ...ANSWERED, bloodType: 'B-' }, { language: 'ar' });

  expect(screen.getByText(/\u2066\+90 501 234 56 78\u2069/)).toBeOnTheScreen();
  expect(screen.getByText(/\u2066B−\u2069/)).toBeOnTheScreen();
});

test('an address that starts with a number keeps its order in Arabic', async () => {
  await renderDetail({ address: '12 Shore Road' }, { language: 'ar' });

  expect(screen.getByText(/\u206812 Shore Road\u2069/)).toBeOnTheScreen();
});

test('a share link opens the request, which then appears in Shared with You', async () => {
  const server = createServer();
  const request = createBloodRequest();
  addBloodRoutes(server, [request]);
  const { services } = await renderApp({ server });

  await act(async () => services.links.receiveUrl(request.shareUrl));
  await screen.findByText('3 units needed');
  await pressButton('Back');

  expect(await screen.findByText('A+ blood needed')).toBeOnTheScreen();
});
