import type { Coordinates } from '../../services';

export function toPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function toPointFeature(
  coordinates: Coordinates,
  properties: GeoJSON.GeoJsonProperties = {},
): GeoJSON.Feature<GeoJSON.Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toPosition(coordinates) },
  };
}
