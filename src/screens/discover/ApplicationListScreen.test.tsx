import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addApplicationRoutes,
  createApplication,
  createListing,
} from '../../../dev/testing/routes/listings';

const WITHDRAW_URL = '/applications/{application_id}/withdraw';

async function renderApplications(application = createApplication()) {
  const server = createServer();
  addApplicationRoutes(server, [application]);
  await renderScreen('ApplicationList', undefined, { server });
  await screen.findByText(application.listing.title);
  return server;
}

test('the Closed segment requests rejected and withdrawn applications', async () => {
  const server = await renderApplications();

  fireEvent.press(screen.getByText('Closed'));

  await waitFor(() =>
    expect(
      server.getRequests('GET', '/applications').at(-1).query.getAll('status'),
    ).toEqual(['rejected', 'withdrawn']),
  );
});

test('a withdrawal is sent only after confirmation', async () => {
  const server = await renderApplications();
  fireEvent.press(screen.getByText('Plant 500 oaks'));

  fireEvent.press(await screen.findByText('Withdraw'));
  expect(server.getRequests('POST', WITHDRAW_URL)).toHaveLength(0);
  fireEvent.press(screen.getByText('Yes, withdraw'));

  await screen.findByText('Your application was withdrawn.');
  expect(server.getRequests('POST', WITHDRAW_URL)).toHaveLength(1);
});

test('a completed application leads to its certificate', async () => {
  await renderApplications(
    createApplication({ status: 'completed', certificateId: '1' }),
  );

  fireEvent.press(screen.getByText('Plant 500 oaks'));

  expect(await screen.findByText('View certificate')).toBeOnTheScreen();
});

test('the date of a past listing has its year', async () => {
  const listing = createListing({
    startAt: '2020-01-16T06:30:00Z',
    endAt: '2020-01-16T10:30:00Z',
  });

  await renderApplications(createApplication({ listing }));

  expect(screen.getByText('16 January 2020')).toBeOnTheScreen();
});
