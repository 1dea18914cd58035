import { screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addGivingRoutes,
  createDonation,
} from '../../../dev/testing/routes/giving';

async function renderDonations(donations = [], totals = []) {
  const server = createServer();
  addGivingRoutes(server, donations, totals);
  await renderScreen('Tabs', { screen: 'Give' }, { server });
  await pressButton('My donations');
  return server;
}

test('each currency has its own total', async () => {
  await renderDonations(
    [],
    [
      {
        currency: 'TRY',
        confirmed: '112.00',
        paidOut: '374.00',
        returned: '0',
      },
      { currency: 'EUR', confirmed: '1.50', paidOut: '2.00', returned: '0' },
    ],
  );

  expect(await screen.findByText('₺486.00')).toBeOnTheScreen();
  expect(screen.getByText('€3.50')).toBeOnTheScreen();
});

test('a total says how much returns have lowered it', async () => {
  await renderDonations(
    [],
    [{ currency: 'TRY', confirmed: '30', paidOut: '0', returned: '20' }],
  );

  expect(
    await screen.findByText('Returns have lowered this total by ₺20.00.'),
  ).toBeOnTheScreen();
});

test('visits without a purchase appear only under their own filter', async () => {
  const server = await renderDonations();
  const getRequestedStages = () =>
    server.getRequests('GET', '/donations').at(-1).query.getAll('stage');
  await screen.findByText('No donations here yet');
  expect(getRequestedStages()).not.toContain('unreported');

  await selectOption('No purchase reported');

  await waitFor(() => expect(getRequestedStages()).toEqual(['unreported']));
});

test('a reduced donation opens with the reason', async () => {
  await renderDonations([createDonation({ returnedAmount: '20.00' })]);

  await pressButton(/For Open Book Foundation/);

  expect(await screen.findByText('Why it fell by ₺20.00')).toBeOnTheScreen();
});
