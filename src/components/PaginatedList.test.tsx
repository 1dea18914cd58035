import { ApiError } from '@damla/common/api/ApiError';
import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { PaginatedList } from './PaginatedList';
import { SearchField } from './SearchField';

const TestStack = createNativeStackNavigator();
const TIMEOUT_ERROR = new ApiError('timeout', 'Request timed out.');
const createPage = (id, nextCursor = null) => ({ items: [{ id }], nextCursor });
const renderRow = jest.fn(item => <Text>{item.id}</Text>);

function List({ queryFn }) {
  const query = usePaginatedQuery({ queryKey: ['list'], queryFn });
  return (
    <PaginatedList
      query={query}
      renderItem={renderRow}
      header={<SearchField placeholder="Search" onSearch={jest.fn()} />}
      emptyState={<Text>No items</Text>}
    />
  );
}

/** Each request consumes the next of `responses`: a page or an error. */
function renderList(...responses) {
  async function fetchPage() {
    const response = responses.shift();
    return response instanceof Error ? Promise.reject(response) : response;
  }
  return renderComponent(
    <TestStack.Navigator screenOptions={{ headerShown: false }}>
      <TestStack.Screen name="List">
        {() => <List queryFn={fetchPage} />}
      </TestStack.Screen>
    </TestStack.Navigator>,
  );
}

test('displays the empty state for an empty first page', async () => {
  await renderList({ items: [], nextCursor: null });

  expect(await screen.findByText('No items')).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  await renderList(createPage('first', 'cursor'), createPage('second'));

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('retries a failed next page from the footer', async () => {
  await renderList(
    createPage('first', 'cursor'),
    TIMEOUT_ERROR,
    createPage('second'),
  );
  await screen.findByText('Couldn’t load more');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('pull to refresh replaces the rows', async () => {
  await renderList(createPage('old'), createPage('new'));
  await screen.findByText('old');

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('new')).toBeOnTheScreen();
});

test('keeps cached rows under the offline banner', async () => {
  const { services } = await renderList(createPage('first'));
  await screen.findByText('first');

  act(() => services.network.store.setState({ isConnected: false }));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('keeps text typed in the header from the error state to the rows', async () => {
  await renderList(TIMEOUT_ERROR, createPage('first'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'oak');

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await screen.findByText('first');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('oak');
});

test('a keystroke in the header re-renders no row', async () => {
  await renderList(createPage('first'));
  await screen.findByText('first');
  renderRow.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search'), 'o');

  expect(renderRow).not.toHaveBeenCalled();
});
