import { setImmediate as waitForStorage } from 'node:timers/promises';
import {
  addStaffCheckinRoutes,
  buildAttendee,
  buildAttendeeList,
} from '../../../dev/testing/routes/checkin';
import { buildEvent, buildSchedule } from '../../../dev/testing/routes/events';
import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';
import { CHUNK_SIZE } from './attendeeListStorage';
import { countUnsentScans, flushCheckinQueues } from './flushCheckinQueues';

const EVENT_ID = buildEvent().id;
const LIST_URL = '/events/{event_id}/attendees';

function buildAttendees(count) {
  return Array.from({ length: count }, (_, index) => buildAttendee(index));
}

async function startOfflineWithList(attendees, event) {
  const context = await startRuntime();
  addStaffCheckinRoutes(context.server, attendees, event);
  await context.runtime.attendeeLists.refreshList(EVENT_ID);
  await waitForStorage();
  context.services.network.store.setState({ isConnected: false });
  return context;
}

async function scanTickets({ runtime }, attendees) {
  const statuses = [];
  for (const { ticketCode } of attendees) {
    statuses.push(
      (await runtime.ticketScans.scanTicket(EVENT_ID, ticketCode, 'ticket'))
        .status,
    );
  }
  return statuses;
}

/** Return every scan that the server has received. */
async function uploadScans({ runtime, server, services }) {
  services.network.store.setState({ isConnected: true });
  await flushCheckinQueues(runtime);
  return server
    .getRequests('POST', '/events/{event_id}/ticket-scans')
    .flatMap(request => request.body.scans);
}

async function hasStoredAttendees({ services }) {
  await waitForStorage();
  return (await services.keyValueStorage.getAllKeys()).some(key =>
    key.includes(EVENT_ID),
  );
}

test('scanning A, B, A offline uploads A and B once each', async () => {
  const [first, second] = buildAttendees(2);
  const context = await startOfflineWithList([first, second]);

  const statuses = await scanTickets(context, [first, second, first]);

  expect(statuses).toEqual(['checked_in', 'checked_in', 'already_checked_in']);
  expect(await uploadScans(context)).toMatchObject([
    { ticketCode: first.ticketCode },
    { ticketCode: second.ticketCode },
  ]);
});

test('400 offline scans are each uploaded once after a restart', async () => {
  const attendees = buildAttendees(400);
  const context = await startOfflineWithList(attendees);
  await scanTickets(context, attendees);

  const scans = await uploadScans(
    await startRuntime(getRestartOptions(context)),
  );

  expect(scans.map(scan => scan.ticketCode)).toEqual(
    attendees.map(attendee => attendee.ticketCode),
  );
});

test('the list and its uploaded check-ins survive an offline restart', async () => {
  const attendees = buildAttendees(CHUNK_SIZE + 1);
  const context = await startOfflineWithList(attendees);
  await scanTickets(context, [attendees[CHUNK_SIZE]]);
  await uploadScans(context);
  await waitForStorage();
  const options = getRestartOptions(context);
  options.services.network.store.setState({ isConnected: false });

  const restartedContext = await startRuntime(options);
  await restartedContext.runtime.attendeeLists.restoreList(EVENT_ID);

  expect(
    await scanTickets(restartedContext, [attendees[0], attendees[CHUNK_SIZE]]),
  ).toEqual(['checked_in', 'already_checked_in']);
});

test('a ticket issued after the last synchronisation is queued offline', async () => {
  const attendees = [];
  const context = await startOfflineWithList(attendees);
  attendees.push(buildAttendee(1));

  expect(await scanTickets(context, attendees)).toEqual(['unverified']);
  expect(await uploadScans(context)).toHaveLength(1);
});

test('a ticket missing from the list is looked up when online', async () => {
  const attendees = [];
  const context = await startOfflineWithList(attendees);
  context.services.network.store.setState({ isConnected: true });
  attendees.push(buildAttendee(1));

  expect(await scanTickets(context, [...attendees, buildAttendee(2)])).toEqual([
    'checked_in',
    'unknown_ticket',
  ]);
});

test.each([
  ['not_registered', { status: 'waitlisted' }, {}],
  ['event_cancelled', {}, { status: 'cancelled' }],
  ['outside_checkin_window', {}, buildSchedule(3)],
  ['outside_checkin_window', {}, buildSchedule(-4)],
])(
  'an offline scan that is %s is not queued',
  async (expected, attendeeFields, eventFields) => {
    const attendees = [buildAttendee(1, attendeeFields)];
    const context = await startOfflineWithList(
      attendees,
      buildEvent(eventFields),
    );

    expect(await scanTickets(context, attendees)).toEqual([expected]);
    expect(countUnsentScans(context.runtime)).toBe(0);
  },
);

test('undoing an unsent scan works offline', async () => {
  const attendees = buildAttendees(1);
  const context = await startOfflineWithList(attendees);
  await scanTickets(context, attendees);

  await context.runtime.ticketScans.undoCheckin(EVENT_ID, attendees[0]);

  expect(await uploadScans(context)).toEqual([]);
});

test('a phone whose clock is a day behind uses the server time', async () => {
  const attendees = buildAttendees(1);
  const event = buildEvent(buildSchedule(24));
  const context = await startRuntime();
  context.server.on('GET', LIST_URL, () => ({
    ...buildAttendeeList(attendees, event),
    syncedAt: event.startAt,
  }));
  await context.runtime.attendeeLists.refreshList(EVENT_ID);

  expect(await scanTickets(context, attendees)).toEqual(['checked_in']);
});

test('the list is erased when the user is no longer staff', async () => {
  const context = await startOfflineWithList(buildAttendees(1));
  context.server.respondWithError('GET', LIST_URL, 404, 'not_found');
  context.services.network.store.setState({ isConnected: true });

  await context.runtime.attendeeLists.refreshList(EVENT_ID);

  expect(await hasStoredAttendees(context)).toBe(false);
});

test('the list is erased on the first start after the correction period', async () => {
  const context = await startOfflineWithList(
    buildAttendees(1),
    buildEvent(buildSchedule(-8 * 24)),
  );
  expect(await hasStoredAttendees(context)).toBe(true);

  const restartedContext = await startRuntime(getRestartOptions(context));

  expect(await hasStoredAttendees(restartedContext)).toBe(false);
});

test.each([
  [6, 'checked_in'],
  [8, 'outside_checkin_window'],
])(
  'a manual check-in %d days after the event is %s',
  async (dayCount, expected) => {
    const attendee = buildAttendee(1);
    const { runtime } = await startOfflineWithList(
      [attendee],
      buildEvent(buildSchedule(-dayCount * 24)),
    );

    const result = await runtime.ticketScans.scanTicket(
      EVENT_ID,
      attendee.ticketCode,
      'manual',
    );

    expect(result.status).toBe(expected);
  },
);
