import {
  createApplication,
  createListing,
} from '../../../dev/testing/routes/listings';
import { getTimelineSteps } from './timelineSteps';

const acceptedAt = '2027-01-06T09:00:00Z';

test.each([
  ['a pending application', {}, ['applied', 'review', 'completed']],
  [
    'an accepted application',
    { status: 'accepted', acceptedAt },
    ['applied', 'accepted', 'volunteering', 'completed'],
  ],
  [
    'a withdrawal after acceptance',
    { status: 'withdrawn', acceptedAt },
    ['applied', 'accepted', 'withdrawn'],
  ],
  [
    'a cancelled listing',
    { listing: createListing({ status: 'cancelled' }) },
    ['applied', 'cancelled'],
  ],
])('the timeline of %s', (_description, overrides, expectedNames) => {
  const steps = getTimelineSteps(createApplication(overrides));

  expect(steps.map(step => step.name)).toEqual(expectedNames);
});
