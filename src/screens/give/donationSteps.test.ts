import { createDonation } from '../../../dev/testing/routes/giving';
import { getDonationSteps } from './donationSteps';

test.each([
  ['awaitingReport', { stage: 'pending', entries: [] }],
  ['awaitingTransfer', {}],
  ['awaitingReceipt', { payoutSentAt: '2027-02-01T09:00:00Z' }],
])('%s is the only current step', (expectedName, overrides) => {
  const steps = getDonationSteps(createDonation(overrides));

  expect(steps.filter(({ status }) => status === 'current')).toMatchObject([
    { name: expectedName },
  ]);
});

test('a return after the payout comes last', () => {
  const donation = createDonation({
    stage: 'rejected',
    payoutSentAt: '2027-02-01T09:00:00Z',
    paidOutAt: '2027-02-03T09:00:00Z',
  });
  donation.entries.push({
    type: 'return',
    amount: '-50.00',
    createdAt: '2027-02-10T09:00:00Z',
  });

  expect(getDonationSteps(donation).map(({ name }) => name)).toEqual([
    'clicked',
    'sale',
    'sent',
    'received',
    'return',
  ]);
});
