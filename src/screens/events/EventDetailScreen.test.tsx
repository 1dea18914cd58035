import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createServer } from '../../../dev/testing/createServer';
import {
  disconnectNetwork,
  pressButton,
} from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { addAttendeeCheckinRoutes } from '../../../dev/testing/routes/checkin';
import {
  addEventRoutes,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../../dev/testing/routes/events';

const BERLIN_SUMMER_MORNING = {
  timeZone: 'Europe/Berlin',
  startAt: '2037-07-10T07:00:00Z',
  endAt: '2037-07-10T10:00:00Z',
};

async function renderEvent(event = buildEvent()) {
  const server = createServer();
  const services = createFakeServices();
  services.localization.store.setState({ timeZone: 'Europe/Berlin' });
  addEventRoutes(server, [event]);
  const context = await renderScreen(
    'EventDetail',
    { eventId: event.id },
    { server, services },
  );
  await screen.findByText('About');
  return context;
}

function buildRegisteredEvent(overrides = {}) {
  return buildRegistration({ event: buildEvent(overrides) }).event;
}

test('registering shows the ticket', async () => {
  const event = buildEvent();
  const { server } = await renderEvent(event);
  server.on('POST', '/events/{event_id}/registrations', () => {
    event.registration = buildRegistration();
    return event.registration;
  });

  await pressButton('Register');

  expect(await screen.findByText('K7QM 4XD2 9TRW')).toBeOnTheScreen();
});

test('Register is disabled offline', async () => {
  const { services } = await renderEvent();

  await disconnectNetwork(services);

  expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
});

test.each([
  ['Join the waitlist', buildEvent({ freeSeatCount: 0 })],
  [
    'You’re number 3 on the waitlist',
    buildRegistration({ status: 'waitlisted', waitlistPosition: 3 }).event,
  ],
  ['Registration for this event has closed.', buildEvent({ status: 'closed' })],
  ['This event has already ended.', buildRegisteredEvent(buildSchedule(-4))],
  [
    'The organiser has cancelled this event.',
    buildRegisteredEvent({ status: 'cancelled' }),
  ],
  ['Staff mode', buildEvent({ isStaff: true })],
])('shows "%s" and no ticket', async (expectedText, event) => {
  await renderEvent(event);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Your ticket')).toBeNull();
});

test('Check in is disabled until its window opens', async () => {
  await renderEvent(buildRegisteredEvent(buildSchedule(3)));

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText(/Check-in opens/)).toBeOnTheScreen();
});

test('a checked-in attendee is offered the certificate, and cannot cancel', async () => {
  const event = buildEvent({ certificateId: '1' });
  await renderEvent(
    buildRegistration({ event, checkedInAt: event.startAt }).event,
  );

  expect(screen.getByText('View certificate')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel registration')).toBeNull();
});

test('a Berlin event at 09:00 says so on the ticket, and starts at 07:00Z in the calendar', async () => {
  const { services } = await renderEvent(
    buildRegisteredEvent(BERLIN_SUMMER_MORNING),
  );

  await pressButton('Add to calendar');

  expect(screen.getByText('09:00')).toBeOnTheScreen();
  expect(services.calendar.store.getState().entries).toMatchObject([
    { ...BERLIN_SUMMER_MORNING, reminderMinutes: [1440, 60] },
  ]);
});

test('an Istanbul event at 18:00 names its zone on a phone in Berlin', async () => {
  await renderEvent(
    buildRegisteredEvent({
      startAt: '2037-01-16T15:00:00Z',
      endAt: '2037-01-16T17:00:00Z',
    }),
  );

  expect(screen.getByText('18:00 (GMT+3)')).toBeOnTheScreen();
});

test('cancelling the registration removes the calendar entry', async () => {
  const { server, services } = await renderEvent(buildRegisteredEvent());
  server.on('DELETE', '/registrations/{registration_id}', () =>
    buildRegistration({ status: 'cancelled' }),
  );
  await pressButton('Add to calendar');

  await pressButton('Cancel registration');
  await pressButton('Give up my ticket');

  await waitFor(() =>
    expect(services.calendar.store.getState()).toMatchObject({
      createdCount: 1,
      entries: [],
    }),
  );
});

test('a denied calendar permission leads to the system settings', async () => {
  const { services } = await renderEvent();
  services.calendar.store.setState({ permissionStatus: 'denied' });

  await pressButton('Add to calendar');

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('a photo taken at the event goes to the share sheet', async () => {
  const { services } = await renderEvent();

  await pressButton('Share a photo');
  await pressButton('Take a photo');

  expect(services.files.store.getState().sharedFiles).toMatchObject([
    { uri: 'file:///photos/sample.jpg', title: 'Moda shore clean-up' },
  ]);
});

test('with the camera denied, no picker opens and the sheet says why', async () => {
  const { services } = await renderEvent();
  services.scanner.store.setState({ permissionStatus: 'denied' });

  await pressButton('Share a photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(services.photos.store.getState().lastSource).toBeNull();
});

test('a phone without a maps app is told so', async () => {
  const { services } = await renderEvent();
  jest.spyOn(services.links, 'openDirections').mockRejectedValue(new Error());

  await pressButton('Directions');

  expect(await screen.findByText(/maps app/)).toBeOnTheScreen();
});

test('a request to confirm after the event is displayed as waiting', async () => {
  const event = buildRegisteredEvent(buildSchedule(-4));
  const { server } = await renderEvent(event);
  addAttendeeCheckinRoutes(server, event);

  await pressButton('Ask staff to confirm');

  expect(await screen.findByText('Waiting for staff')).toBeOnTheScreen();
});
