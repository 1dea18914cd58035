import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { SEARCH_DEBOUNCE_MS, SearchField } from './SearchField';

async function renderSearchField() {
  const onSearch = jest.fn();
  await renderComponent(
    <SearchField placeholder="Search" onSearch={onSearch} />,
  );
  jest.useFakeTimers();
  return { onSearch, input: screen.getByLabelText('Search') };
}

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTime(milliseconds));

afterEach(() => jest.useRealTimers());

test('reports only the last trimmed text of consecutive keystrokes', async () => {
  const { onSearch, input } = await renderSearchField();

  fireEvent.changeText(input, 'o');
  advanceTime(SEARCH_DEBOUNCE_MS - 1);
  fireEvent.changeText(input, 'oak ');
  advanceTime(SEARCH_DEBOUNCE_MS);

  expect(onSearch.mock.calls).toEqual([['oak']]);
});

test('reports submitted text immediately and once', async () => {
  const { onSearch, input } = await renderSearchField();

  fireEvent.changeText(input, 'oak');
  fireEvent(input, 'submitEditing');

  expect(onSearch).toHaveBeenCalledWith('oak');
  advanceTime(SEARCH_DEBOUNCE_MS);
  expect(onSearch).toHaveBeenCalledTimes(1);
});

test('clearing reports an empty query immediately', async () => {
  const { onSearch, input } = await renderSearchField();
  fireEvent.changeText(input, 'oak');
  advanceTime(SEARCH_DEBOUNCE_MS);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(input).toHaveDisplayValue('');
  expect(onSearch).toHaveBeenCalledWith('');
});
