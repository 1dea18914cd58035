import { activateLanguage } from '@damla/common/translations';
import { waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  createUser,
  SESSION_TOKEN,
} from '../../../dev/testing/routes/accounts';
import {
  addBloodRoutes,
  CONTACT_PHONE,
  createBloodRequest,
} from '../../../dev/testing/routes/blood';
import {
  addEventRoutes,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../../dev/testing/routes/events';
import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';
import { namespaceLoaders } from '../../i18n/namespaces';
import { getCurrentCard } from '../../services/widgets';
import { runBackgroundSync } from '../backgroundSync';

function buildTicketEvent(startsInHours, overrides, status = 'registered') {
  const event = buildEvent({ ...buildSchedule(startsInHours), ...overrides });
  return buildRegistration({ event, status }).event;
}

async function startWith({
  events = [],
  requests = [],
  bloodType = '0-',
  ...options
}) {
  const server = createServer(createUser({ bloodType }));
  addEventRoutes(server, events);
  addBloodRoutes(server, requests);
  const context = await startRuntime({ server, ...options });
  const getSnapshot = () => context.services.widgets.store.getState().snapshot;
  await waitFor(() => expect(getSnapshot()).toBeTruthy());
  const getCard = (listName, hoursFromNow = 0) =>
    getCurrentCard(
      getSnapshot()[listName],
      Date.now() + hoursFromNow * 3_600_000,
    );
  return { ...context, getSnapshot, getCard };
}

test.each([
  [0, { caption: 'Next event', title: 'First' }],
  [2, { caption: 'Happening now', title: 'First' }],
  [5, { caption: 'Next event', title: 'Second' }],
  [30, { title: 'No upcoming events' }],
])('after %d hours the event card is %j', async (hours, expected) => {
  const events = [
    buildTicketEvent(1, { title: 'First' }),
    buildTicketEvent(24, { title: 'Second' }),
  ];

  const { getCard } = await startWith({ events });

  expect(getCard('eventCards', hours)).toMatchObject(expected);
});

test('a long event gives way when check-in opens for the next one', async () => {
  const events = [
    buildTicketEvent(-1, { endAt: buildSchedule(72).endAt }),
    buildTicketEvent(1, { title: 'Second' }),
  ];

  const { getCard } = await startWith({ events });

  expect(getCard('eventCards').title).toBe('Second');
});

test('cancelled and waitlisted events have no card', async () => {
  const events = [
    buildTicketEvent(1, { status: 'cancelled' }),
    buildTicketEvent(2, {}, 'waitlisted'),
  ];

  const { getCard } = await startWith({ events });

  expect(getCard('eventCards').title).toBe('No upcoming events');
});

test('matching calls are ordered by own city, then by recency', async () => {
  const requests = [
    { hospitalName: 'Older', createdAt: '2027-01-01T08:00:00Z' },
    { hospitalName: 'Newer', createdAt: '2027-01-01T09:00:00Z' },
    { hospitalName: 'Far', createdAt: '2027-01-01T10:00:00Z', city: 'van-tr' },
    { hospitalName: 'Own', isOwn: true },
    { hospitalName: 'Incompatible', isMatch: false },
  ].map(fields => createBloodRequest(fields));

  const { getSnapshot } = await startWith({ requests });

  const titles = getSnapshot().bloodCards.map(card => card.title);
  expect(titles.slice(0, -1)).toEqual(['Newer', 'Older', 'Far']);
});

test('a call expires without an update from the app', async () => {
  const { getCard } = await startWith({ requests: [createBloodRequest()] });

  expect(getCard('bloodCards', 4).title).toBe('The last call has ended');
});

test.each([
  [{ bloodType: '0-' }, 'No matching calls'],
  [{ bloodType: 'unknown' }, 'Add your blood type'],
  [{ isSignedIn: false }, 'Sign in to Damla'],
])('with %j and no call, the card says "%s"', async (options, expected) => {
  const { getCard } = await startWith(options);

  expect(getCard('bloodCards').title).toBe(expected);
});

test('the snapshot holds no phone number, ticket code or token', async () => {
  const event = buildTicketEvent(1);
  const { getSnapshot } = await startWith({
    events: [event],
    requests: [createBloodRequest({ contactPhone: CONTACT_PHONE })],
  });

  const json = JSON.stringify(getSnapshot());
  const secrets = [CONTACT_PHONE, event.registration.ticketCode, SESSION_TOKEN];
  expect(secrets.filter(secret => json.includes(secret))).toEqual([]);
});

test('the snapshot follows the language of the app', async () => {
  const { runtime, getSnapshot } = await startWith({});

  await activateLanguage(runtime.i18n, 'ar', namespaceLoaders);

  await waitFor(() =>
    expect(getSnapshot()).toMatchObject({
      direction: 'rtl',
      eventCards: [{ caption: 'الفعالية القادمة' }],
    }),
  );
});

test('a background fetch publishes a new call before it finishes', async () => {
  const requests = [];
  const { runtime, getCard } = await startWith({ requests });
  requests.push(createBloodRequest());

  await runBackgroundSync(runtime);

  expect(getCard('bloodCards').headline).toBe('A+');
});

test('an unchanged snapshot is not published again', async () => {
  const { runtime, getSnapshot } = await startWith({});
  const snapshot = getSnapshot();

  await runBackgroundSync(runtime);

  expect(getSnapshot()).toBe(snapshot);
});

test('an offline launch without cached data publishes nothing', async () => {
  const options = getRestartOptions(await startWith({ isSignedIn: false }));
  options.server.isReachable = false;
  const { runtime, services } = await startRuntime({
    ...options,
    isSignedIn: true,
  });

  await runtime.widgetSync.publish();

  expect(services.widgets.store.getState().snapshot).toBeNull();
});

test('signing out removes the events and the calls', async () => {
  const { runtime, getSnapshot } = await startWith({
    events: [buildTicketEvent(1)],
    requests: [createBloodRequest()],
  });

  await runtime.auth.signOut();

  expect(getSnapshot()).toMatchObject({
    eventCards: [{ title: 'Sign in to Damla' }],
    bloodCards: [{ title: 'Sign in to Damla' }],
  });
});
