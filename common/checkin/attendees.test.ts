import {
  buildAttendee,
  buildAttendeeList,
} from '../../dev/testing/routes/checkin';
import { ARRIVAL_INTERVAL_COUNT, countArrivals } from './arrivals';
import { searchAttendees, sortAttendees } from './attendeeFilters';
import { syncAttendeeList } from './attendeeList';
import { parseTicketCode } from './parseTicketCode';

const CAGRI = buildAttendee(1, {
  displayName: 'Çağrı Işık',
  ticketCode: 'K7QM4XD29T01',
});
const DENIZ = buildAttendee(2, { displayName: 'Deniz Yıldız' });

test('a delta replaces changed attendees and appends new ones', async () => {
  const previousList = buildAttendeeList([CAGRI, DENIZ]);
  const changes = [{ ...CAGRI, status: 'cancelled' }, buildAttendee(3)];
  const fetchList = jest
    .fn()
    .mockResolvedValue({ ...buildAttendeeList(changes), totalCount: 3 });

  const list = await syncAttendeeList(previousList, fetchList);

  expect(fetchList.mock.calls).toEqual([[previousList.syncedAt]]);
  expect(list.items).toEqual([changes[0], DENIZ, changes[1]]);
});

test('a deleted account leaves the list', async () => {
  const fetchList = async since => ({
    ...buildAttendeeList(since ? [] : [DENIZ]),
    totalCount: 1,
  });

  const list = await syncAttendeeList(
    buildAttendeeList([CAGRI, DENIZ]),
    fetchList,
  );

  expect(list.items).toEqual([DENIZ]);
});

test.each(['cagri', 'IŞIK çağ', 'k7qm 4x'])(
  'the search %s finds one attendee',
  query => {
    expect(searchAttendees([CAGRI, DENIZ], query)).toEqual([CAGRI]);
  },
);

test('sorting puts names first, then the waitlist in order, and omits cancellations', () => {
  const [first, second] = [9, 10].map(index =>
    buildAttendee(index, { status: 'waitlisted' }),
  );
  const cancelled = buildAttendee(5, { status: 'cancelled' });

  expect(sortAttendees([second, DENIZ, cancelled, first, CAGRI], 'tr')).toEqual(
    [CAGRI, DENIZ, first, second],
  );
});

test.each([
  ['k7qm 4xd2-9tOl', 'K7QM4XD29T01'],
  ['K٧QM۴XD29T0ı', 'K7QM4XD29T01'],
  ['K7QM4XD2', null],
  ['https://example.org/menu', null],
])('the text %s parses as the ticket code %s', (text, expected) => {
  expect(parseTicketCode(text)).toBe(expected);
});

test.each([
  [['2027-01-16T07:00:00Z']],
  [['2027-01-16T07:00:00Z', '2027-01-16T07:05:00Z', '2027-01-16T07:50:00Z']],
  [['2027-01-16T07:01:00Z', '2027-01-18T15:33:00Z']],
])('the arrival intervals count each of %j once', times => {
  const attendees = times.map((checkedInAt, index) =>
    buildAttendee(index, { checkedInAt }),
  );

  const intervals = countArrivals([...attendees, DENIZ]);

  expect(intervals).toHaveLength(ARRIVAL_INTERVAL_COUNT);
  expect(intervals.reduce((sum, { count }) => sum + count, 0)).toBe(
    times.length,
  );
});
