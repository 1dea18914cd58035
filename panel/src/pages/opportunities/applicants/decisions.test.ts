import {
  getAvailableDecisions,
  MAX_BATCH_SIZE,
  splitIntoBatches,
} from './decisions';

const NOW = Date.parse('2027-01-16T10:00:00Z');
const LISTINGS = {
  future: { status: 'open', startAt: '2027-01-17T10:00:00Z' },
  started: { status: 'closed', startAt: '2027-01-16T10:00:00Z' },
  cancelled: { status: 'cancelled', startAt: '2027-01-16T10:00:00Z' },
};

test.each([
  ['pending', 'future', ['accepted', 'rejected']],
  ['accepted', 'future', ['rejected']],
  ['accepted', 'started', ['completed', 'rejected']],
  ['accepted', 'cancelled', []],
  ['completed', 'started', []],
  ['withdrawn', 'future', []],
])('status %s on a %s listing allows %j', (status, listingName, expected) => {
  expect(
    getAvailableDecisions({ status, listing: LISTINGS[listingName] }, NOW),
  ).toEqual(expected);
});

test('applications are batched by listing', () => {
  const applications = ['a', 'b', 'a'].map((listingId, id) => ({
    id,
    listingId,
  }));

  expect(splitIntoBatches(applications)).toEqual([
    { listingId: 'a', applicationIds: [0, 2] },
    { listingId: 'b', applicationIds: [1] },
  ]);
});

test('no batch exceeds the limit of one request', () => {
  const applications = Array.from({ length: MAX_BATCH_SIZE + 1 }, (_, id) => ({
    id,
    listingId: 'a',
  }));

  expect(
    splitIntoBatches(applications).map(batch => batch.applicationIds.length),
  ).toEqual([MAX_BATCH_SIZE, 1]);
});
