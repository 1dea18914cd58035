import type { Coordinates, MapBounds } from '../../services';

/** About 2 km, so that a map with one pin or none still shows a neighbourhood. */
const MIN_OFFSET_DEGREES = 0.02;

/** Return the smallest bounds that hold every pin and the surroundings of `centre`. */
export function getMapBounds(
  centre: Coordinates,
  pins: Coordinates[],
): MapBounds {
  const latitudes = pins.map(pin => pin.lat);
  const longitudes = pins.map(pin => pin.lon);
  return {
    southWest: {
      lat: Math.min(centre.lat - MIN_OFFSET_DEGREES, ...latitudes),
      lon: Math.min(centre.lon - MIN_OFFSET_DEGREES, ...longitudes),
    },
    northEast: {
      lat: Math.max(centre.lat + MIN_OFFSET_DEGREES, ...latitudes),
      lon: Math.max(centre.lon + MIN_OFFSET_DEGREES, ...longitudes),
    },
  };
}
