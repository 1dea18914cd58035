import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { createBloodRequest } from '../../../dev/testing/routes/blood';
import { RequestStatusTag } from './RequestStatusTag';

// In the past, because the cache persister's throttle spins if the restored clock moves backwards.
const NEEDED_BY = '2021-03-10T15:00:00Z';

afterEach(() => jest.mocked(Date.now).mockRestore());

test.each([
  ['2021-03-08T12:00:00Z', 'Wed 10 Mar, 18:00'],
  ['2021-03-09T20:30:00Z', 'Tomorrow 18:00'],
  ['2021-03-09T21:30:00Z', 'By 18:00 today'],
  ['2021-03-10T12:00:00Z', 'Within 3 hours'],
  ['2021-03-10T12:20:00Z', 'Within 2 hours'],
  ['2021-03-10T13:25:00Z', 'Within 95 minutes'],
  ['2021-03-10T14:49:30Z', 'Within 10 minutes'],
  ['2021-03-10T14:59:30Z', 'Within 1 minute'],
  ['2021-03-10T15:00:00Z', 'Expired'],
])('at %s, a deadline of 15:00Z in Istanbul reads "%s"', async (now, label) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
  const request = createBloodRequest({ neededBy: NEEDED_BY });

  await renderComponent(<RequestStatusTag request={request} isCompact />);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test.each([
  ['2021-03-08T12:00:00Z', 'By Wed 10 Mar, 18:00'],
  ['2021-03-09T20:30:00Z', 'By 18:00 tomorrow'],
  ['2021-03-10T12:00:00Z', 'By 18:00 today'],
])('at %s, the full tag reads "%s"', async (now, label) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
  const request = createBloodRequest({ neededBy: NEEDED_BY });

  await renderComponent(<RequestStatusTag request={request} />);

  expect(screen.getByText(label)).toBeOnTheScreen();
});
