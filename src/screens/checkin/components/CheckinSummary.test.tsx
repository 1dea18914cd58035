import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { buildEvent } from '../../../../dev/testing/routes/events';
import { CheckinSummary } from './CheckinSummary';

jest.useFakeTimers();

test('follows the end of the check-in window', async () => {
  const event = buildEvent();
  await renderComponent(
    <CheckinSummary event={event} attendees={[]} pendingScanCount={0} />,
  );
  await screen.findByText('Check-in open');

  jest.setSystemTime(Date.parse(event.endAt));
  await advanceTimers(15_000);

  expect(screen.getByText('Check-in closed')).toBeOnTheScreen();
});
