import { screen, userEvent } from '@testing-library/react-native';
import { selectOption } from '../../../dev/testing/interactions';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { CityPickerSheet } from './CityPickerSheet';

const renderPicker = props =>
  renderComponent(
    <CityPickerSheet
      isOpen
      onSelect={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />,
  );

async function searchCities(text) {
  await userEvent.type(await screen.findByRole('searchbox'), text, {
    submitEditing: true,
  });
}

test('reports the city selected from the search results, and closes', async () => {
  const onSelect = jest.fn();
  const onClose = jest.fn();
  await renderPicker({ onSelect, onClose });
  await searchCities('ber');

  await selectOption(/Berlin/);

  expect(onSelect).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'berlin-de' }),
  );
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('marks the selected city', async () => {
  await renderPicker({ selectedCityId: 'ankara-tr' });

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    /Ankara/,
  );
});

test('prefers cities in the country of the device', async () => {
  const { server } = await renderPicker();

  await screen.findAllByRole('radio');

  const [request] = server.getRequests('GET', '/cities');
  expect(request.query.get('countryCode')).toBe('TR');
});

test('suggests what to try when no city matches', async () => {
  await renderPicker();

  await searchCities('xq');

  expect(
    await screen.findByText(/try the nearest larger city/),
  ).toBeOnTheScreen();
});
