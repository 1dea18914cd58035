import { screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createNewUser } from '../../../dev/testing/routes/accounts';

const renderStep = routeName =>
  renderScreen(routeName, undefined, { server: createServer(createNewUser()) });

describe('BloodTypeStep', () => {
  test('saves O negative with the digit 0 of the wire format', async () => {
    const { server } = await renderStep('BloodTypeStep');
    await selectOption('O negative');

    await pressButton('Continue');

    expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
    expect(server.getRequests('PUT', '/me/blood-type')).toMatchObject([
      { body: { bloodType: '0-', source: 'manual' } },
    ]);
  });

  test('Skip does not save the selection', async () => {
    const { server } = await renderStep('BloodTypeStep');
    await selectOption('B positive');

    await pressButton('Skip');

    expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
    expect(server.user.bloodType).toBe('unknown');
  });

  test('keeps the selection when saving fails', async () => {
    const { server } = await renderStep('BloodTypeStep');
    server.respondWithTimeout('PUT', '/me/blood-type');
    await selectOption('B positive');

    await pressButton('Continue');

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'B positive' })).toBeChecked();
  });
});

describe.each([
  {
    routeName: 'LocationStep',
    serviceName: 'location',
    findNextScreen: () => screen.findByText('Step 4 of 4'),
  },
  {
    routeName: 'NotificationStep',
    serviceName: 'notifications',
    findNextScreen: () =>
      screen.findByRole('tab', { name: 'Discover', selected: true }),
  },
])('$routeName', ({ routeName, serviceName, findNextScreen }) => {
  test.each(['granted', 'denied'])(
    'advances after the permission is %s',
    async promptResponse => {
      const { services } = await renderStep(routeName);
      services[serviceName].store.setState({ promptResponse });

      await pressButton('Continue');

      expect(await findNextScreen()).toBeOnTheScreen();
      expect(services[serviceName].store.getState().permissionStatus).toBe(
        promptResponse,
      );
    },
  );

  test('Skip advances without a system prompt', async () => {
    const { services } = await renderStep(routeName);

    await pressButton('Skip');

    expect(await findNextScreen()).toBeOnTheScreen();
    expect(services[serviceName].store.getState().permissionStatus).toBe(
      'undetermined',
    );
  });
});
