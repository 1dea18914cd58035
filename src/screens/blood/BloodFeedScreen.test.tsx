import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  createUser,
  SESSION_TOKEN,
} from '../../../dev/testing/routes/accounts';
import {
  addBloodRoutes,
  createBloodRequest,
} from '../../../dev/testing/routes/blood';

function renderFeed(requests, bloodType = 'A+') {
  const server = createServer(createUser({ bloodType }));
  addBloodRoutes(server, requests);
  server.on('GET', '/blood-requests/compatibility', () => ({
    recipientTypesByDonor: {
      'A+': ['A+', 'AB+'],
      'AB+': ['AB+'],
      'B+': ['B+', 'AB+'],
    },
  }));
  return renderScreen('Tabs', { screen: 'Blood' }, { server });
}

test('own requests come first and once, then matches, then the other calls', async () => {
  await renderFeed([
    createBloodRequest({ hospitalName: 'Hospital 2' }),
    createBloodRequest({ hospitalName: 'Hospital 1', isOwn: true }),
    createBloodRequest({ hospitalName: 'Hospital 3' }),
    createBloodRequest({ hospitalName: 'Hospital 4', isMatch: false }),
  ]);
  await screen.findByText('Other calls');

  const texts = screen.getAllByText(
    /^(Hospital \d|Your open calls|You are a match|Other calls)$/,
  );

  expect(texts.map(text => text.props.children)).toEqual([
    'Your open calls',
    'Hospital 1',
    'You are a match',
    'Hospital 2',
    'Hospital 3',
    'Other calls',
    'Hospital 4',
  ]);
});

test('the donor card names the types that the user can give to', async () => {
  await renderFeed([]);

  expect(await screen.findByText('You can give to A+, AB+')).toBeOnTheScreen();
});

test('a user of unknown type sees every call and is asked for the type', async () => {
  await renderFeed([createBloodRequest({ isMatch: false })], 'unknown');

  expect(await screen.findByText('Open calls')).toBeOnTheScreen();
  expect(screen.getByText('Add your blood type')).toBeOnTheScreen();
});

test('one tap on "I can help" responds and opens the contact phone', async () => {
  await renderFeed([createBloodRequest()]);

  await pressButton('I can help');

  expect(await screen.findByText('+90 501 234 56 78')).toBeOnTheScreen();
  expect(screen.getByText('They know you’re coming')).toBeOnTheScreen();
});

test('a call appears in the feed when its alert arrives', async () => {
  const requests = [];
  const { pushGateway } = await renderFeed(requests);
  await screen.findByText('No blood calls right now');
  const request = createBloodRequest({ units: 7 });
  requests.push(request);

  await act(async () =>
    pushGateway.send(SESSION_TOKEN, {
      type: 'blood_request_created',
      id: request.id,
      itemId: request.id,
      itemType: 'blood_request',
      title: request.hospitalName,
      code: request.bloodType,
      createdAt: request.createdAt,
    }),
  );

  expect(await screen.findByText('7 units · No donors yet')).toBeOnTheScreen();
});

test('responding and creating are disabled offline', async () => {
  const { services } = await renderFeed([createBloodRequest()]);
  await screen.findByText('I can help');

  await act(async () =>
    services.network.store.setState({ isConnected: false }),
  );

  expect(screen.getByRole('button', { name: 'I can help' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Create request' })).toBeDisabled();
});

test('a cached call past its deadline offers no action', async () => {
  await renderFeed([createBloodRequest({ neededBy: '2020-01-01T00:00:00Z' })]);

  await screen.findByText('Expired');

  expect(screen.queryByText('I can help')).toBeNull();
});

test('a responder who is offline is told why the phone is missing', async () => {
  const { services } = await renderFeed([
    createBloodRequest({ hasResponded: true }),
  ]);
  await screen.findByText('You offered help');
  await act(async () =>
    services.network.store.setState({ isConnected: false }),
  );

  await pressButton('You offered help');

  await screen.findByText('Contact phone');
  expect(screen.queryByText(/Only donors who answer/)).toBeNull();
});

test('a card is one screen reader stop, whose label starts with the blood type', async () => {
  await renderFeed([createBloodRequest({ bloodType: 'AB+' })]);

  const card = await screen.findByRole('button', { name: /^AB positive/ });

  expect(within(card).queryByRole(/img|progressbar/)).toBeNull();
});

test('My calls separates posted requests from answered ones', async () => {
  await renderFeed([
    createBloodRequest({
      hospitalName: 'Posted',
      isOwn: true,
      status: 'expired',
    }),
    createBloodRequest({
      hospitalName: 'Answered',
      hasResponded: true,
      status: 'fulfilled',
    }),
  ]);
  await pressButton('My calls');
  await screen.findByText('Posted');

  fireEvent.press(screen.getByText('I answered'));

  expect(await screen.findByText('Answered')).toBeOnTheScreen();
  expect(screen.queryByText('Posted')).toBeNull();
});
