import { getPhase } from './opportunity';

const NOW = Date.parse('2027-01-16T10:00:00Z');
const PAST = '2027-01-16T09:00:00Z';
const FUTURE = '2027-01-16T12:00:00Z';
const listing = { status: 'open', endAt: FUTURE, slots: 2, filled: 1 };
const event = {
  status: 'open',
  endAt: FUTURE,
  checkinOpensAt: FUTURE,
  capacity: 2,
  freeSeatCount: 0,
};

test.each([
  ['open', listing],
  ['full', { ...listing, filled: 2 }],
  ['full', event],
  ['closed', { ...listing, filled: 2, status: 'closed' }],
  ['checkinOpen', { ...event, checkinOpensAt: PAST, status: 'closed' }],
  ['ended', { ...listing, endAt: PAST }],
  ['cancelled', { ...listing, endAt: PAST, status: 'cancelled' }],
])('the phase is %s for %j', (expectedPhase, opportunity) => {
  expect(getPhase(opportunity, NOW)).toBe(expectedPhase);
});
