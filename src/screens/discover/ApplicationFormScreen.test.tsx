import { act, fireEvent, screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addListingRoutes,
  createApplication,
  createListing,
} from '../../../dev/testing/routes/listings';

const APPLY_URL = '/listings/{listing_id}/applications';

const getMessageField = () => screen.getByPlaceholderText(/Say hello/);

async function renderForm(overrides = {}) {
  const server = createServer();
  const listing = createListing(overrides);
  addListingRoutes(server, [listing]);
  const context = await renderScreen(
    'ApplicationForm',
    { listingId: listing.id },
    { server },
  );
  await screen.findByText(listing.title);
  return context;
}

test('sending the form submits the message and shows the success page', async () => {
  const { server } = await renderForm();

  fireEvent.changeText(getMessageField(), 'I have my own spade.');
  fireEvent.press(screen.getByText('Send application'));

  await screen.findByText('Application sent');
  expect(server.getRequests('POST', APPLY_URL)).toMatchObject([
    { body: { message: 'I have my own spade.' } },
  ]);
});

test('the message survives a timeout', async () => {
  const { server } = await renderForm();
  server.respondWithTimeout('POST', APPLY_URL);

  fireEvent.changeText(getMessageField(), 'I have my own spade.');
  fireEvent.press(screen.getByText('Send application'));

  await screen.findByText(/taking too long/);
  expect(getMessageField()).toHaveDisplayValue('I have my own spade.');
});

test('the message is limited to 500 characters', async () => {
  await renderForm();

  expect(getMessageField()).toHaveProp('maxLength', 500);
});

test('an overlapping accepted listing is named in a warning', async () => {
  await renderForm({
    overlappingListing: createListing({ title: 'Story hour' }),
  });

  expect(screen.getByText(/accepted for.*Story hour/)).toBeOnTheScreen();
});

test('resending an application that the server already has shows the success page', async () => {
  const { server } = await renderForm();
  server.respondWithError('POST', APPLY_URL, 409, 'already_applied');

  fireEvent.press(screen.getByText('Send application'));

  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
});

test('a screen that opens while the application is being sent stays open', async () => {
  const { server, runtime } = await renderForm();
  let sendResponse;
  server.on(
    'POST',
    APPLY_URL,
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await pressButton('Send application');
  await act(async () => runtime.incomingLinks.openItem('notification', '1'));

  await act(async () => sendResponse(createApplication()));
  await screen.findByText('Application sent', { includeHiddenElements: true });

  expect(
    screen.getByRole('heading', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});
