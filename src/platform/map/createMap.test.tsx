import Mapbox, { Camera, MapView, ShapeSource } from '@rnmapbox/maps';
import { renderAsync, screen } from '@testing-library/react-native';
import { createMap } from './createMap';

jest.mock('@rnmapbox/maps', () => {
  class NativeComponent extends require('react').Component {
    setCamera = jest.fn();
    getClusterExpansionZoom = async () => 13;
    render() {
      return this.props.children;
    }
  }
  return {
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    StyleURL: {},
    Camera: class extends NativeComponent {},
    ShapeSource: class extends NativeComponent {},
    MapView: 'MapView',
    Images: 'Images',
    SymbolLayer: 'SymbolLayer',
  };
});

async function renderMap() {
  const map = createMap('pk.test');
  const props = {
    bounds: {
      southWest: { lat: 40, lon: 28 },
      northEast: { lat: 42, lon: 30 },
    },
    topInset: 100,
    bottomInset: 400,
    pins: [{ id: 'a', title: 'Seed swap', lat: 41, lon: 29 }],
    selectedPinIds: [],
    userPosition: null,
    colorScheme: 'light',
    onSelectPins: jest.fn(),
    onLoadError: jest.fn(),
  };
  await renderAsync(<map.MapView {...props} />);
  return props;
}

function getPinSourceProps() {
  return screen.UNSAFE_getByType(ShapeSource).props;
}

afterEach(() => jest.clearAllMocks());

test('is unavailable without an access token', () => {
  expect(createMap('').isAvailable).toBe(false);
});

test('turns telemetry off', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('builds no map view until the access token is set', async () => {
  Mapbox.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('places pins with the longitude first', async () => {
  await renderMap();

  expect(getPinSourceProps().shape.features[0].geometry.coordinates).toEqual([
    29, 41,
  ]);
});

test('pressing a pin selects it', async () => {
  const { onSelectPins } = await renderMap();
  const { shape, onPress } = getPinSourceProps();

  await onPress({ features: shape.features });

  expect(onSelectPins).toHaveBeenCalledWith(['a']);
});

test('pressing a cluster zooms in until it splits', async () => {
  await renderMap();
  const cluster = {
    properties: { cluster: true },
    geometry: { type: 'Point', coordinates: [29, 41] },
  };

  await getPinSourceProps().onPress({ features: [cluster] });

  expect(
    screen.UNSAFE_getByType(Camera).instance.setCamera,
  ).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [29, 41], zoomLevel: 13 }),
  );
});
