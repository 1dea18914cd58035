import {
  getRestartOptions,
  startRuntime,
} from '../../../dev/testing/testRuntime';

// Literal copies of what version 0.1.0 stores. Fixtures would follow a change of the API's schema.
const EVENT_ID = '00000000-0000-4000-8000-000000000600';
const LIST_HEADER = {
  event: {
    id: EVENT_ID,
    title: 'Moda shore clean-up',
    status: 'open',
    checkinOpensAt: '2037-01-16T05:00:00Z',
    endAt: '2037-01-16T10:00:00Z',
    timeZone: 'Europe/Istanbul',
  },
  totalCount: 1,
  syncedAt: '2027-01-16T05:00:00Z',
};
const ATTENDEE = {
  id: '00000000-0000-4000-9000-000000000001',
  displayName: 'Işıl Çağlar',
  ticketCode: 'K7QM4XD29TRW',
  status: 'registered',
  sequenceNumber: 1,
  checkedInAt: null,
  method: null,
  checkinRequestedAt: null,
};
const ATTENDEE_SCAN = {
  eventId: EVENT_ID,
  payload: 'header.claims.signature',
  method: 'qr',
  scanTime: 1_800_000_000_000,
  status: 'pending',
};
const TICKET_SCAN = {
  eventId: EVENT_ID,
  ticketCode: 'K7QM4XD29TRW',
  scannedAt: '2037-01-16T07:00:00.000Z',
  method: 'ticket',
  status: 'pending',
};

async function startOfflineWithStorage(valuesByKey) {
  const options = getRestartOptions(await startRuntime());
  const { keyValueStorage, network } = options.services;
  network.store.setState({ isConnected: false });
  for (const [key, value] of Object.entries(valuesByKey)) {
    await keyValueStorage.setItem(
      `users/${options.server.user.id}/${key}`,
      JSON.stringify(value),
    );
  }
  return (await startRuntime(options)).runtime;
}

test.each([
  ['scanQueue', 'attendeeScans', ATTENDEE_SCAN],
  ['ticketScans', 'ticketScans', TICKET_SCAN],
])(
  '%s restores a scan that version 0.1.0 stored',
  async (queueName, key, scan) => {
    const runtime = await startOfflineWithStorage({ [key]: [scan] });

    expect(runtime[queueName].store.getState().items).toEqual([scan]);
  },
);

test('an attendee list that version 0.1.0 stored is restored', async () => {
  const { attendeeLists } = await startOfflineWithStorage({
    attendeeLists: [LIST_HEADER],
    [`attendeeLists/${EVENT_ID}/0`]: [ATTENDEE],
  });

  await attendeeLists.restoreList(EVENT_ID);

  expect(attendeeLists.getList(EVENT_ID)).toEqual({
    ...LIST_HEADER,
    items: [ATTENDEE],
  });
});
