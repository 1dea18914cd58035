import { ApiError } from '@damla/common/api/ApiError';
import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServices } from '../../dev/fakes';
import { renderComponent } from '../../dev/testing/renderComponent';
import { QueryContent } from './QueryContent';

const TIMEOUT_ERROR = new ApiError('timeout', 'Request timed out.');

function Detail({ queryFn }) {
  const query = useQuery({ queryKey: ['detail'], queryFn });
  return (
    <QueryContent query={query}>{title => <Text>{title}</Text>}</QueryContent>
  );
}

async function renderLoadedDetail(refetchError) {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('Oaks')
    .mockRejectedValue(refetchError);
  const context = await renderComponent(<Detail queryFn={queryFn} />);
  await screen.findByText('Oaks');
  return context;
}

test('displays a skeleton while loading', async () => {
  await renderComponent(<Detail queryFn={() => new Promise(() => {})} />);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('Retry loads the content after a failure', async () => {
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(TIMEOUT_ERROR)
    .mockResolvedValue('Oaks');
  await renderComponent(<Detail queryFn={queryFn} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Oaks')).toBeOnTheScreen();
});

test('explains that nothing is cached when opened offline', async () => {
  const services = createFakeServices();
  services.network.store.setState({ isConnected: false });

  await renderComponent(<Detail queryFn={jest.fn()} />, { services });

  expect(screen.getByText(/isn’t saved on your phone/)).toBeOnTheScreen();
});

test('keeps cached content under the offline banner', async () => {
  const { services } = await renderLoadedDetail();

  act(() => services.network.store.setState({ isConnected: false }));

  expect(screen.getByText(/Last updated \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('Oaks')).toBeOnTheScreen();
});

test('keeps cached content when a refetch fails', async () => {
  const { runtime } = await renderLoadedDetail(TIMEOUT_ERROR);

  await act(() => runtime.queryClient.refetchQueries());

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Oaks')).toBeOnTheScreen();
});

test('replaces cached content when a refetch answers 404', async () => {
  const { runtime } = await renderLoadedDetail(
    new ApiError('not_found', 'Not found.', 404),
  );

  await act(() => runtime.queryClient.refetchQueries());

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  expect(screen.queryByText('Oaks')).not.toBeOnTheScreen();
});
