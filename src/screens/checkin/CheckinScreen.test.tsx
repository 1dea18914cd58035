import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { renderComponent } from '../../../dev/testing/renderComponent';
import {
  addAttendeeCheckinRoutes,
  buildPayload,
} from '../../../dev/testing/routes/checkin';
import {
  addEventRoutes,
  buildEvent,
  buildRegistration,
} from '../../../dev/testing/routes/events';
import { getRestartOptions } from '../../../dev/testing/testRuntime';
import { SignOutDialog } from '../../components/profile/SignOutDialog';

const EVENT_ID = buildEvent().id;
const PAYLOAD = buildPayload(EVENT_ID);
const SUCCESS_TITLE = 'You’re checked in';

async function renderScanner({
  event = buildRegistration().event,
  permissionStatus = 'granted',
} = {}) {
  const server = createServer();
  addEventRoutes(server, [event]);
  addAttendeeCheckinRoutes(server, event);
  const services = createFakeServices();
  services.scanner.store.setState({ permissionStatus });
  const context = await renderScreen(
    'Checkin',
    { eventId: EVENT_ID },
    { server, services },
  );

  return {
    ...context,
    event,
    setConnected: isConnected =>
      act(async () => services.network.store.setState({ isConnected })),
    async scanCode(value) {
      await screen.findByTestId('camera');
      await act(async () => services.scanner.scanCode(value));
    },
  };
}

test('a valid code shows the points and the certificate', async () => {
  const { scanCode } = await renderScanner();

  await scanCode(PAYLOAD);

  expect(await screen.findByText('+50')).toBeOnTheScreen();
  expect(
    await screen.findByText('Your certificate is ready'),
  ).toBeOnTheScreen();
});

test.each([
  [409, 'already_checked_in', 'You’re already checked in'],
  [422, 'checkin_token_expired', 'This code has expired'],
  [422, 'checkin_token_invalid', 'This code isn’t genuine'],
  [422, 'checkin_token_revoked', 'This code was switched off'],
  [422, 'outside_checkin_window', 'You’re a little early'],
])('%s %s has its own result', async (status, code, expectedTitle) => {
  const { scanCode, server } = await renderScanner();
  server.respondWithError('POST', '/checkin', status, code);

  await scanCode(PAYLOAD);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ['That isn’t a check-in code', 'https://example.org/menu'],
  ['That’s a ticket', 'K7QM4XD29TRW'],
  [
    'That’s another event’s code',
    buildPayload('00000000-0000-4000-8000-000000000601'),
  ],
])('"%s" sends nothing', async (expectedTitle, value) => {
  const { scanCode, server } = await renderScanner();

  await scanCode(value);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/checkin')).toEqual([]);
});

test('after a reused nonce the scanner skips that code and reads the next', async () => {
  const { event, scanCode, server } = await renderScanner();
  server.respondWithError('POST', '/checkin', 409, 'nonce_reused');
  await scanCode(PAYLOAD);
  await screen.findByText('Someone just used that code');
  addAttendeeCheckinRoutes(server, event);
  const nextPayload = buildPayload(EVENT_ID, 'second');

  await scanCode(PAYLOAD);
  await scanCode(nextPayload);

  await screen.findByText(SUCCESS_TITLE);
  expect(
    server.getRequests('POST', '/checkin').map(({ body }) => body.payload),
  ).toEqual([PAYLOAD, nextPayload]);
});

test('an unregistered user registers and checks in with one tap', async () => {
  const { event, scanCode, server } = await renderScanner({
    event: buildEvent(),
  });
  server.respondWithError('POST', '/checkin', 409, 'not_registered');
  server.on('POST', '/events/{event_id}/registrations', () =>
    addAttendeeCheckinRoutes(server, event),
  );

  await scanCode(PAYLOAD);
  await pressButton('Register and check in');

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a queued scan shows the ticket, and counts already_checked_in as success', async () => {
  const { scanCode, server, setConnected } = await renderScanner();
  server.respondWithError('POST', '/checkin', 500, 'internal_error');
  await scanCode(PAYLOAD);
  await screen.findByText('Check-in queued');
  expect(await screen.findByText(/K7QM 4XD2 9TRW/)).toBeOnTheScreen();
  await setConnected(false);
  server.respondWithError('POST', '/checkin', 409, 'already_checked_in');

  await setConnected(true);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a queued scan that is refused later offers the request to confirm', async () => {
  const { scanCode, server, setConnected } = await renderScanner();
  await setConnected(false);
  await scanCode(PAYLOAD);
  await pressButton('Back to event');
  server.respondWithError('POST', '/checkin', 409, 'nonce_reused');

  await setConnected(true);
  await pressButton('Ask staff to confirm');

  expect(await screen.findByText('Waiting for staff')).toBeOnTheScreen();
});

test('sign-out warns of a queued scan', async () => {
  const context = await renderScanner();
  context.server.respondWithError('POST', '/checkin', 500, 'internal_error');
  await context.scanCode(PAYLOAD);
  await screen.findByText('Check-in queued');

  await renderComponent(
    <SignOutDialog isOpen message="" onCancel={jest.fn()} />,
    getRestartOptions(context),
  );

  expect(
    screen.getByText(/1 check-in scan hasn’t been sent/),
  ).toBeOnTheScreen();
});

test('with the camera denied, an NFC tag checks in', async () => {
  const { server, services } = await renderScanner({
    permissionStatus: 'denied',
  });
  await screen.findByText('Camera access is off');

  await pressButton('Use NFC');
  await act(async () => services.nfc.tapTag(PAYLOAD));

  await screen.findByText(SUCCESS_TITLE);
  expect(server.getRequests('POST', '/checkin')[0].body.method).toBe('nfc');
});

test.each([
  ['K7QM', 'A ticket code has 12 letters and digits.'],
  ['K7QM 4XD2 0000', /That ticket code wasn’t found/],
])(
  'the wrong ticket code %s keeps its text and shows why',
  async (text, expectedError) => {
    const { server } = await renderScanner();
    server.respondWithError('POST', '/checkin-requests', 422, 'unknown_ticket');

    await pressButton('Enter code');
    fireEvent.changeText(await screen.findByLabelText('Ticket code'), text);
    await pressButton('Ask staff to confirm');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  },
);

test('the ticket code is filled in from the user’s own ticket', async () => {
  await renderScanner();

  await pressButton('Enter code');

  expect(await screen.findByDisplayValue('K7QM 4XD2 9TRW')).toBeOnTheScreen();
});

test('a cancelled event offers no request to confirm, even if its cached copy is open', async () => {
  const { scanCode, server } = await renderScanner();
  server.respondWithError('POST', '/checkin', 409, 'event_cancelled');

  await scanCode(PAYLOAD);

  await screen.findByText('Moda shore clean-up');
  expect(screen.queryByText('Ask staff to confirm')).toBeNull();
});

test('a declined request replaces the refusal that led to it', async () => {
  const { event, runtime, scanCode, server } = await renderScanner();
  server.respondWithError('POST', '/checkin', 422, 'checkin_token_expired');
  await scanCode(PAYLOAD);
  await pressButton('Ask staff to confirm');
  await screen.findByText('Waiting for staff');

  event.registration = buildRegistration().event.registration;
  await act(() => runtime.queryClient.invalidateQueries());

  expect(
    await screen.findByText('Staff couldn’t confirm you'),
  ).toBeOnTheScreen();
});

test('a check-in with an unverified organiser says that the award will follow', async () => {
  const { event, scanCode, server } = await renderScanner();
  server.on('POST', '/checkin', () => {
    event.organisation = { ...event.organisation, verified: false };
    event.registration = { ...event.registration, checkedInAt: event.startAt };
    return { event, awardedPoints: 0 };
  });

  await scanCode(PAYLOAD);

  expect(await screen.findByText(/will follow/)).toBeOnTheScreen();
  expect(screen.queryByText('+0')).toBeNull();
});

test('an award of one point has a singular label', async () => {
  const { event } = buildRegistration({ event: buildEvent({ points: 1 }) });
  const { scanCode } = await renderScanner({ event });

  await scanCode(PAYLOAD);

  expect(await screen.findByText('Point')).toBeOnTheScreen();
});
