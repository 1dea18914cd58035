import { screen } from '@testing-library/react-native';
import { createServer } from '../../../../dev/testing/createServer';
import { selectOption } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { addImpactRoutes } from '../../../../dev/testing/routes/impact';
import { layOutBubbles, MAP_HEIGHT, MAP_WIDTH } from './bubbles';
import countryOutlines from './countryOutlines.json';
import { fitViewport, hasOverlap, projectCoordinates } from './projection';

const istanbul = {
  id: 'istanbul-tr',
  name: 'İstanbul',
  lat: 41.01,
  lon: 28.95,
  hours: 20,
};
const bursa = {
  id: 'bursa-tr',
  name: 'Bursa',
  lat: 40.2,
  lon: 29.06,
  hours: 5,
};
const lima = {
  id: 'lima-pe',
  name: 'Lima',
  lat: -12.04,
  lon: -77.03,
  hours: 1,
};

const layOutCities = cities =>
  layOutBubbles(
    cities,
    fitViewport(cities.map(projectCoordinates), MAP_WIDTH / MAP_HEIGHT),
  );

test('a single city is centred', () => {
  const [{ x, y }] = layOutCities([istanbul]);

  expect([x, y]).toEqual([
    expect.closeTo(MAP_WIDTH / 2),
    expect.closeTo(MAP_HEIGHT / 2),
  ]);
});

test('distant cities fit in the drawing area', () => {
  for (const { x, y, radius } of layOutCities([istanbul, lima])) {
    expect(Math.min(x, y, MAP_WIDTH - x, MAP_HEIGHT - y)).toBeGreaterThan(
      radius,
    );
  }
});

test('the area of a bubble is proportional to its hours', () => {
  const [large, small] = layOutCities([istanbul, bursa]);

  expect((large.radius / small.radius) ** 2).toBeCloseTo(
    istanbul.hours / bursa.hours,
  );
});

test('the labels of neighbouring cities do not overlap', () => {
  const [first, second] = layOutCities([istanbul, bursa]);

  expect(hasOverlap(first.labelBounds, second.labelBounds)).toBe(false);
});

test('the bundled outlines use the current projection', () => {
  const egyptSouthWest = projectCoordinates({ lat: 22, lon: 24.7 });

  const distances = countryOutlines.map(({ x, y, height }) =>
    Math.hypot(x - egyptSouthWest.x, y + height - egyptSouthWest.y),
  );

  expect(Math.min(...distances)).toBeLessThan(2);
});

test('selecting a city requests its places', async () => {
  const server = createServer();
  const place = {
    address: 'Uludağ',
    cityName: 'Bursa',
    category: 'environment',
    awardCount: 2,
    hours: 5,
  };
  addImpactRoutes(server, { cities: [istanbul, bursa], places: [place] });
  await renderScreen('ImpactMap', undefined, { server });

  await selectOption('Bursa');

  expect(
    await screen.findByText('2 visits · 5 hours · Bursa'),
  ).toBeOnTheScreen();
  expect(
    server.getRequests('GET', '/impact/places').at(-1).query.get('city'),
  ).toBe('bursa-tr');
});
