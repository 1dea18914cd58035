import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { createFakeServices } from '../../../dev/fakes';
import { returnToForeground } from '../../../dev/testing/appState';
import {
  createUser,
  SESSION_TOKEN,
} from '../../../dev/testing/routes/accounts';
import {
  addInboxRoutes,
  createBloodAlert,
  createNotification,
} from '../../../dev/testing/routes/notifications';
import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';

const ANKARA = { city: 'ankara-tr', cityName: 'Ankara' };

async function startPhone({
  services = createFakeServices(),
  ...options
} = {}) {
  services.notifications.store.setState({ permissionStatus: 'granted' });
  const context = await startRuntime({ services, ...options });
  await context.runtime.notificationDelivery.catchUp();

  return {
    ...context,
    getDisplayed: () => services.notifications.store.getState().displayed,
    getPendingItem: () =>
      context.runtime.incomingLinks.store.getState().pendingItem,
    async pushMessage(message) {
      context.pushGateway.send(SESSION_TOKEN, message);
      await new Promise(resolve => setImmediate(resolve));
    },
  };
}

afterEach(() => focusManager.setFocused(undefined));

test('a call in the user’s city is urgent, and names the type, city and hospital', async () => {
  const phone = await startPhone();

  await phone.pushMessage(createBloodAlert());

  expect(phone.getDisplayed()).toMatchObject([
    {
      channel: 'urgent',
      title: 'A+ blood needed in İstanbul',
      body: expect.stringContaining('Marmara Shore Hospital'),
    },
  ]);
});

test.each(['en', 'tr', 'ar'])(
  '15:00Z in Istanbul reads 18:00 on a phone in Berlin, in %s',
  async language => {
    const phone = await startPhone({ language });
    phone.services.localization.store.setState({ timeZone: 'Europe/Berlin' });

    await phone.pushMessage(
      createBloodAlert({ neededBy: '2027-03-10T15:00:00Z' }),
    );

    expect(phone.getDisplayed()[0].body).toContain('18:00');
  },
);

test('calls in other cities collapse into one silent notification', async () => {
  const phone = await startPhone();

  await phone.pushMessage(createBloodAlert(ANKARA));
  await phone.pushMessage(createBloodAlert(ANKARA));

  expect(phone.getDisplayed()).toMatchObject([
    {
      channel: 'otherCities',
      title: '2 blood calls in other cities',
      data: { type: 'notification' },
    },
  ]);
});

describe('a call that moves to the user’s city', () => {
  test('replaces its silent notification', async () => {
    const phone = await startPhone();
    const silentAlert = createBloodAlert(ANKARA);
    await phone.pushMessage(silentAlert);

    await phone.pushMessage({
      ...createBloodAlert(),
      itemId: silentAlert.itemId,
    });

    expect(phone.getDisplayed()).toMatchObject([{ channel: 'urgent' }]);
  });

  test('keeps a silent notification that also counts other calls', async () => {
    const phone = await startPhone();
    const silentAlert = createBloodAlert(ANKARA);
    await phone.pushMessage(createBloodAlert(ANKARA));
    await phone.pushMessage(silentAlert);

    await phone.pushMessage({
      ...createBloodAlert(),
      itemId: silentAlert.itemId,
    });

    expect(phone.getDisplayed()).toMatchObject([
      { channel: 'otherCities' },
      { channel: 'urgent' },
    ]);
  });
});

test('each edited call has one notification of its changes', async () => {
  const phone = await startPhone();
  const [firstId, secondId] = [createUuid(), createUuid()];

  for (const itemId of [firstId, secondId, firstId]) {
    await phone.pushMessage(
      createNotification({
        type: 'blood_request_changed',
        itemType: 'blood_request',
        itemId,
      }),
    );
  }

  expect(phone.getDisplayed()).toMatchObject([
    { data: { id: secondId } },
    { data: { id: firstId } },
  ]);
});

test('the collapsed count restarts after a dismissal', async () => {
  const phone = await startPhone();
  await phone.pushMessage(createBloodAlert(ANKARA));
  await phone.services.notifications.cancelAll();

  await phone.pushMessage(createBloodAlert(ANKARA));

  expect(phone.getDisplayed()).toMatchObject([
    { title: 'A+ blood needed in Ankara' },
  ]);
});

test.each([
  ['reconnection', phone => phone.pushMessage({ type: 'ready' })],
  ['return to the foreground', () => returnToForeground()],
  [
    'background fetch',
    phone => phone.services.backgroundWork.runPeriodicTask(),
  ],
])('a %s displays a missed call', async (_trigger, triggerCatchUp) => {
  const phone = await startPhone();
  addInboxRoutes(phone.server, [createBloodAlert()]);

  await triggerCatchUp(phone);

  await waitFor(() => expect(phone.getDisplayed()).toHaveLength(1));
});

test('a call that arrives by socket and by catch-up is displayed once', async () => {
  const phone = await startPhone();
  const display = jest.spyOn(phone.services.notifications, 'display');
  const alert = createBloodAlert();
  addInboxRoutes(phone.server, [alert]);

  await Promise.all([
    phone.runtime.notificationDelivery.catchUp(),
    phone.pushMessage(alert),
  ]);

  expect(display).toHaveBeenCalledTimes(1);
});

test('after a restart only the calls not yet displayed appear', async () => {
  const phone = await startPhone();
  const [displayedAlert, missedAlert] = [
    createBloodAlert(),
    createBloodAlert(),
  ];
  await phone.pushMessage(displayedAlert);
  addInboxRoutes(phone.server, [missedAlert, displayedAlert]);

  const restartedPhone = await startPhone(getRestartOptions(phone));

  expect(restartedPhone.getDisplayed()).toMatchObject([{ id: missedAlert.id }]);
});

test('notifications from before sign-in stay in the inbox', async () => {
  const phone = await startPhone();
  addInboxRoutes(phone.server, [
    createNotification({ createdAt: '2020-01-01T00:00:00Z' }),
  ]);

  await phone.runtime.notificationDelivery.catchUp();

  expect(phone.getDisplayed()).toEqual([]);
});

test.each([
  ['foreground', true, 0],
  ['background', false, 1],
])(
  'a badge in the %s (focus %s) displays %i notifications',
  async (_state, isFocused, count) => {
    const phone = await startPhone();
    focusManager.setFocused(isFocused);

    await phone.pushMessage(
      createNotification({
        type: 'badge_earned',
        itemType: 'badge',
        code: 'first_step',
      }),
    );

    expect(phone.getDisplayed()).toHaveLength(count);
  },
);

test('a press opens the item', async () => {
  const phone = await startPhone();
  const notification = createNotification();
  await phone.pushMessage(notification);

  phone.services.notifications.press(phone.getDisplayed()[0]);

  expect(phone.getPendingItem()).toMatchObject({
    type: 'listing',
    id: notification.itemId,
  });
});

test('a press that launches the app opens the item', async () => {
  const services = createFakeServices();
  const launchData = { type: 'listing', id: createNotification().itemId };
  services.notifications.store.setState({ launchData });

  const phone = await startPhone({ services });

  expect(phone.getPendingItem()).toMatchObject(launchData);
});

test('sign-out clears the displayed notifications', async () => {
  const phone = await startPhone();
  await phone.pushMessage(createBloodAlert());

  await phone.runtime.auth.signOut();

  expect(phone.getDisplayed()).toEqual([]);
});

test('a catch-up that answers after another user signed in displays nothing', async () => {
  const phone = await startPhone();
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  phone.server.on('GET', '/notifications/unread', ({ sessionToken }) =>
    sessionToken === SESSION_TOKEN ? response : { items: [] },
  );
  const catchUp = phone.runtime.notificationDelivery.catchUp();
  phone.server.on('GET', '/me', () => createUser({ id: 'second-user' }));
  await phone.runtime.auth.signIn('second-token');

  sendResponse({ items: [createBloodAlert()] });
  await catchUp;

  expect(phone.getDisplayed()).toEqual([]);
});
