import { act, screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, renderScreen } from '../../../dev/testing/renderApp';
import { SESSION_TOKEN } from '../../../dev/testing/routes/accounts';
import {
  addCertificateRoutes,
  createCertificate,
} from '../../../dev/testing/routes/certificates';
import {
  addInboxRoutes,
  createBloodAlert,
  createNotification,
} from '../../../dev/testing/routes/notifications';

function renderInbox(items, language) {
  const server = createServer();
  addInboxRoutes(server, items);
  return renderScreen('Inbox', undefined, { server, language });
}

test('the bell counts a pushed notification and opens the inbox', async () => {
  const { server, pushGateway } = await renderApp();
  const alert = createBloodAlert();
  addInboxRoutes(server, [alert]);

  await act(async () => pushGateway.send(SESSION_TOKEN, alert));
  await pressButton('Notifications, 1 unread');

  expect(
    await screen.findByText('A+ blood needed in İstanbul'),
  ).toBeOnTheScreen();
});

test('marks the inbox as read up to its newest item', async () => {
  const newestItem = createNotification({ createdAt: '2027-01-02T10:00:00Z' });
  const { server } = await renderInbox([
    newestItem,
    createNotification({ createdAt: '2027-01-01T10:00:00Z' }),
  ]);

  await waitFor(() =>
    expect(server.getRequests('POST', '/notifications/read')).toMatchObject([
      { body: { readUntil: newestItem.createdAt } },
    ]),
  );
});

test('an item stays tagged as new after it is marked as read', async () => {
  const { server } = await renderInbox([
    createBloodAlert(),
    createNotification({ isRead: true }),
  ]);

  await waitFor(() =>
    expect(server.getRequests('GET', '/notifications')).toHaveLength(2),
  );

  expect(screen.getAllByText('New')).toHaveLength(1);
});

test('a row opens its item', async () => {
  const certificate = createCertificate();
  const { server } = await renderInbox([
    createNotification({
      type: 'certificate_revoked',
      itemType: 'certificate',
      itemId: certificate.id,
    }),
  ]);
  addCertificateRoutes(server, [certificate]);

  await pressButton(/revoked/);

  expect(await screen.findByText('8H3KQ 7MX2D')).toBeOnTheScreen();
});

test('an item of the web panel says where to find it', async () => {
  await renderInbox([
    createNotification({ type: 'payout_sent', itemType: 'payout' }),
  ]);

  expect(
    await screen.findByText('Details are in the web panel'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /payout/ })).toBeNull();
});

test('the empty state leads to the preferences', async () => {
  await renderInbox([]);

  await pressButton('Choose your alerts');

  expect(
    await screen.findByRole('radio', { name: /All cities/ }),
  ).toBeChecked();
});

test('a type from a newer server gets a general title', async () => {
  await renderInbox([createNotification({ type: 'not_yet_released' })]);

  expect(await screen.findByText('You have an update')).toBeOnTheScreen();
});

test('a badge from a newer server shows no translation key', async () => {
  await renderInbox([
    createNotification({
      type: 'badge_earned',
      itemType: 'badge',
      code: 'not_yet_released',
    }),
  ]);

  await screen.findByText('You earned a badge');

  expect(screen.queryByText(/not_yet_released/)).toBeNull();
});

test.each([
  [{ ru: 'Стамбул' }, 'Стамбул'],
  [undefined, 'İstanbul'],
])(
  'in Russian, an alert with the city names %j says %s',
  async (localizedCityNames, expectedName) => {
    await renderInbox([createBloodAlert({ localizedCityNames })], 'ru');

    expect(
      await screen.findByText(`${expectedName}: нужна кровь A+`),
    ).toBeOnTheScreen();
  },
);
