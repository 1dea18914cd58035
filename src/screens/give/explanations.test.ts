import { createDonation } from '../../../dev/testing/routes/giving';
import { getExplanations } from './explanations';

const NOW_MS = Date.parse('2027-03-01T00:00:00Z');
const FEBRUARY = '2027-02-01T09:00:00Z';
const LATE_RETURN = {
  type: 'return',
  amount: '-50',
  createdAt: '2027-02-10T09:00:00Z',
};

test.each([
  ['before the due date', {}, ['confirmed']],
  ['after the due date', { payoutDueAt: FEBRUARY }, ['overdue']],
  [
    'once transferred',
    { payoutDueAt: FEBRUARY, payoutSentAt: FEBRUARY },
    ['sent'],
  ],
  ['after a partial return', { returnedAmount: '5' }, ['confirmed', 'reduced']],
  ['after a return', { stage: 'rejected', returnedAmount: '50' }, ['rejected']],
  [
    'after a return that follows the transfer',
    { stage: 'rejected', payoutSentAt: FEBRUARY, entries: [LATE_RETURN] },
    ['rejected', 'deducted'],
  ],
])('a donation is explained %s', (_, overrides, expectedNames) => {
  const explanations = getExplanations(createDonation(overrides), NOW_MS);

  expect(explanations.map(({ name }) => name)).toEqual(expectedNames);
});
