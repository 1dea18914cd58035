import { act, fireEvent, screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  disconnectNetwork,
  pressButton,
  selectOption,
} from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addStaffCheckinRoutes,
  buildAttendee,
} from '../../../dev/testing/routes/checkin';
import { buildEvent } from '../../../dev/testing/routes/events';

const TICKET_CODE = 'K7QM4XD29TRW';

function renderStaffScreen(routeName) {
  const server = createServer();
  addStaffCheckinRoutes(server, [
    buildAttendee(1, { displayName: 'Işıl Çağlar', ticketCode: TICKET_CODE }),
    buildAttendee(2, {
      displayName: 'Amina Bello',
      checkinRequestedAt: new Date().toISOString(),
    }),
    buildAttendee(3, { status: 'waitlisted' }),
    buildAttendee(4, { checkedInAt: new Date().toISOString(), method: 'qr' }),
  ]);
  server.on('POST', '/events/{event_id}/checkin-token-batches', () => ({
    payloads: Array(600).fill('rotating'),
  }));
  server.on('POST', '/events/{event_id}/checkin-tokens', () => ({
    payload: 'static',
  }));
  return renderScreen(routeName, { eventId: buildEvent().id }, { server });
}

async function scanCode({ scanner }, value) {
  await screen.findByTestId('camera');
  await act(async () => scanner.scanCode(value));
}

test.each([
  ['Checked in', 'success', TICKET_CODE],
  ['Already checked in', 'warning', buildAttendee(4).ticketCode],
  ['No seat', 'danger', buildAttendee(3).ticketCode],
  ['Not a Damla ticket', 'danger', 'https://example.org/menu'],
])(
  'the result "%s" vibrates as %s',
  async (expectedTitle, expectedPattern, value) => {
    const { services } = await renderStaffScreen('TicketScanner');

    await scanCode(services, value);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(services.haptics.store.getState().lastPattern).toBe(expectedPattern);
  },
);

test('a ticket that stays in view is not reported as a repeat', async () => {
  const { services } = await renderStaffScreen('TicketScanner');

  await scanCode(services, TICKET_CODE);
  await scanCode(services, TICKET_CODE);

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('undo lowers the count again', async () => {
  const { services } = await renderStaffScreen('TicketScanner');
  await scanCode(services, TICKET_CODE);
  await screen.findByText('2 of 3 checked in');

  await pressButton('Undo');
  await pressButton('Yes, undo it');

  expect(await screen.findByText('1 of 3 checked in')).toBeOnTheScreen();
});

test('search finds a name typed without its accents', async () => {
  await renderStaffScreen('AttendeeList');
  const searchField = await screen.findByLabelText('Name or code');

  fireEvent.changeText(searchField, 'isil cag');
  fireEvent(searchField, 'submitEditing');

  await screen.findByText('All 1');
  expect(screen.getByText('Işıl Çağlar')).toBeOnTheScreen();
});

test('a request is confirmed with one tap, even offline', async () => {
  const { services } = await renderStaffScreen('StaffCheckin');
  await screen.findByText('Asking to be confirmed');
  await disconnectNetwork(services);

  await pressButton('Confirm Amina Bello');

  expect(await screen.findByText('1 to upload')).toBeOnTheScreen();
  expect(screen.queryByText('Asking to be confirmed')).toBeNull();
});

test('a scan that the server refuses is listed with its reason', async () => {
  const { server } = await renderStaffScreen('StaffCheckin');
  server.on('POST', '/events/{event_id}/ticket-scans', () => ({
    items: [{ status: 'not_registered' }],
  }));

  await pressButton('Confirm Amina Bello');

  await screen.findByText('Scans that didn’t count');
  expect(screen.getByText('No seat')).toBeOnTheScreen();
});

test('the code display keeps the screen on, and offers the ticket scanner when offline', async () => {
  const { services } = await renderStaffScreen('CheckinCode');
  await screen.findByLabelText('Check-in code');

  await disconnectNetwork(services);

  expect(services.wakeLock.store.getState().isHeld).toBe(true);
  expect(screen.getByText('Scan tickets instead')).toBeOnTheScreen();
});

test('writing a tag stores a static payload on it', async () => {
  const { services } = await renderStaffScreen('CheckinTags');

  await pressButton('Write a new tag');
  await screen.findByText('Ready for the tag');
  await act(async () => services.nfc.tapTag());

  expect(services.nfc.store.getState().tagText).toBe('static');
});

test('the scanner drops its result when the attendee list has covered it', async () => {
  const { services } = await renderStaffScreen('TicketScanner');
  await scanCode(services, TICKET_CODE);
  await screen.findByText('Checked in');

  await pressButton('Find by name');
  await pressButton('Back');

  expect(await screen.findByText(/Scan one after another/)).toBeOnTheScreen();
});

test('declining a request is acknowledged', async () => {
  const { server } = await renderStaffScreen('StaffCheckin');
  server.on(
    'DELETE',
    '/events/{event_id}/attendees/{registration_id}/checkin-request',
    () => buildAttendee(2),
  );

  await pressButton('Decline Amina Bello');

  expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
});

test('declining offline says why it is unavailable', async () => {
  const { services } = await renderStaffScreen('StaffCheckin');
  await screen.findByText('Asking to be confirmed');
  await disconnectNetwork(services);

  await pressButton('Decline Amina Bello');

  expect(
    await screen.findByText(
      'We can’t reach Damla. Check your connection and try again.',
    ),
  ).toBeOnTheScreen();
});

test('the Not checked in filter says when everyone is checked in', async () => {
  await renderStaffScreen('AttendeeList');
  await selectOption(/Not checked in/);

  await pressButton('Check in Amina Bello');
  await pressButton('Check in Işıl Çağlar');

  expect(await screen.findByText('Everyone’s checked in')).toBeOnTheScreen();
});
