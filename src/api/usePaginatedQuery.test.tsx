import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { screen, userEvent } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { listCitiesInfiniteOptions } from './generated/@tanstack/react-query.gen';

function CityNames() {
  const query = usePaginatedQuery(
    listCitiesInfiniteOptions({ query: { limit: 2 } }),
  );

  return (
    <>
      <Text>{query.items.map(city => city.name).join(', ')}</Text>
      {query.hasNextPage && (
        <Button title="More" onPress={() => query.fetchNextPage()} />
      )}
    </>
  );
}

test('pages are appended until the cursor is null', async () => {
  await renderComponent(<CityNames />);
  await screen.findByText('İstanbul, Ankara');

  await userEvent.press(screen.getByText('More'));

  expect(await screen.findByText('İstanbul, Ankara, Berlin')).toBeOnTheScreen();
  expect(screen.queryByText('More')).toBeNull();
});
