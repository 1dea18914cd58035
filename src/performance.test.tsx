import { fireEvent, screen } from '@testing-library/react-native';
import { createServer } from '../dev/testing/createServer';
import { advanceTimers } from '../dev/testing/interactions';
import { renderApp, renderScreen } from '../dev/testing/renderApp';
import {
  addBloodRoutes,
  createBloodRequest,
} from '../dev/testing/routes/blood';
import {
  addListingRoutes,
  createListing,
} from '../dev/testing/routes/listings';
import { getRestartOptions, startRuntime } from '../dev/testing/testRuntime';
import * as requestOverview from './components/blood/RequestOverview';
import * as availabilityTag from './screens/discover/components/AvailabilityTag';

const CACHE_SAVE_DELAY_MS = 3_000;
const mockOnInactiveCatalogueLoad = jest.fn();

jest.mock('./i18n/locales/tr', () => mockOnInactiveCatalogueLoad());
jest.mock('../common/locales/tr', () => mockOnInactiveCatalogueLoad());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderDiscover() {
  const server = createServer();
  addListingRoutes(server, [createListing()]);
  const context = await renderApp({ server });
  await screen.findByText('Plant 500 oaks');
  return context;
}

test('start-up does not evaluate the catalogues of an inactive language', async () => {
  await startRuntime({ language: 'en' });

  expect(mockOnInactiveCatalogueLoad).not.toHaveBeenCalled();
});

test('the first render after a cold start has the cached feed, without any response', async () => {
  const context = await renderDiscover();
  await advanceTimers(CACHE_SAVE_DELAY_MS);
  context.server.adapter = () => new Promise(() => {});

  await renderApp(getRestartOptions(context));

  expect(screen.getByText('Plant 500 oaks')).toBeOnTheScreen();
});

test('a keystroke in the search field re-renders no row', async () => {
  const renderRowTag = jest.spyOn(availabilityTag, 'AvailabilityTag');
  await renderDiscover();
  expect(renderRowTag).toHaveBeenCalled();
  renderRowTag.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search volunteering'), 'o');

  expect(renderRowTag).not.toHaveBeenCalled();
});

test('a countdown tick updates the deadline and re-renders no row', async () => {
  const renderRow = jest.spyOn(requestOverview, 'RequestOverview');
  const server = createServer();
  const neededBy = new Date(Date.now() + 190_000).toISOString();
  addBloodRoutes(server, [createBloodRequest({ neededBy })]);
  await renderScreen('Tabs', { screen: 'Blood' }, { server });
  await screen.findByText('Within 3 minutes');
  await advanceTimers(1_000);
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  await advanceTimers(15_000);

  expect(screen.getByText('Within 2 minutes')).toBeOnTheScreen();
  expect(renderRow).not.toHaveBeenCalled();
});
