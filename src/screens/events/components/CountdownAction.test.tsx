import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import {
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../../../dev/testing/routes/events';
import { CountdownAction } from './CountdownAction';

async function renderAction(event = buildRegistration().event) {
  const { services } = await renderComponent(<CountdownAction event={event} />);
  return services.countdown.store;
}

test('Start countdown displays it', async () => {
  const store = await renderAction();

  await pressButton('Start countdown');

  expect(await screen.findByText('Countdown started')).toBeOnTheScreen();
  expect(store.getState().countdowns).toHaveLength(1);
});

test('Stop countdown removes it', async () => {
  const store = await renderAction();
  await pressButton('Start countdown');

  await pressButton('Stop countdown');

  expect(await screen.findByText('Countdown stopped')).toBeOnTheScreen();
  expect(store.getState().countdowns).toEqual([]);
});

test('a countdown that the system forbids leads to the settings', async () => {
  const store = await renderAction();
  store.setState({ isEnabled: false });

  await pressButton('Start countdown');

  expect(
    await screen.findByText('Countdowns are turned off'),
  ).toBeOnTheScreen();
});

test.each([
  ['without a registration', buildEvent()],
  ['on the waitlist', buildRegistration({ status: 'waitlisted' }).event],
])('%s, says that it needs a ticket', async (_, event) => {
  const store = await renderAction(event);

  await pressButton('Start countdown');

  expect(
    await screen.findByText('Available once you have a ticket'),
  ).toBeOnTheScreen();
  expect(store.getState().countdowns).toEqual([]);
});

test('no countdown is offered after the start', async () => {
  await renderAction({ ...buildRegistration().event, ...buildSchedule(-1) });

  expect(screen.queryByText('Countdown')).not.toBeOnTheScreen();
});
