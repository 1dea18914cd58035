import { act, screen, userEvent } from '@testing-library/react-native';
import { createServer } from '../../dev/testing/createServer';
import { advanceTimers } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderApp';
import { SESSION_TOKEN } from '../../dev/testing/routes/accounts';
import {
  addBloodRoutes,
  createBloodRequest,
} from '../../dev/testing/routes/blood';
import { MAX_ALERT_REFETCH_DELAY_MS } from './liveUpdates';

const RANDOM_VALUE = 0.05;
const REFETCH_DELAY_MS = RANDOM_VALUE * MAX_ALERT_REFETCH_DELAY_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openTab = name => userEvent.press(screen.getByRole('tab', { name }));

/** Receive an alert on Discover, with the Blood tab mounted. `httpAdapter` records later requests. */
async function receiveAlertOnDiscover() {
  const server = createServer();
  const requests = [];
  addBloodRoutes(server, requests);
  const httpAdapter = jest.spyOn(server, 'adapter');
  const { pushGateway } = await renderScreen(
    'Tabs',
    { screen: 'Blood' },
    { server },
  );
  await screen.findByText('No blood calls right now');
  await openTab('Discover');
  httpAdapter.mockClear();

  const request = createBloodRequest({ units: 7 });
  requests.push(request);
  await act(async () => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(RANDOM_VALUE);
    pushGateway.send(SESSION_TOKEN, {
      type: 'blood_request_created',
      id: request.id,
      itemId: request.id,
      itemType: 'blood_request',
      createdAt: request.createdAt,
    });
  });
  return httpAdapter;
}

test('an alert raises the unread count without a request', async () => {
  const httpAdapter = await receiveAlertOnDiscover();

  await advanceTimers(REFETCH_DELAY_MS - 1);

  expect(screen.getByLabelText(/^Notifications.*1/)).toBeOnTheScreen();
  expect(httpAdapter.mock.calls.map(([config]) => config.url)).toEqual([]);
});

test('the blood calls are refetched after a random delay', async () => {
  const httpAdapter = await receiveAlertOnDiscover();

  await advanceTimers(REFETCH_DELAY_MS + 1);

  expect(httpAdapter.mock.lastCall[0].url).toContain('/blood-requests');
});

test('opening the Blood tab before that delay displays the new call', async () => {
  await receiveAlertOnDiscover();

  await openTab('Blood');
  await advanceTimers(REFETCH_DELAY_MS / 2);

  expect(screen.getByText('7 units · No donors yet')).toBeOnTheScreen();
});
