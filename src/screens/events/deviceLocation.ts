import { queryOptions } from '@tanstack/react-query';
import { DEVICE_QUERY_OPTIONS } from '../../api/deviceQueryOptions';
import type { Coordinates, LocationService } from '../../services';

/** About 1 km. */
const COORDINATE_DECIMALS = 2;

function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}

/** The rounded position, or null without the permission or a fix. It is held only in memory. */
export function getDevicePositionOptions(location: LocationService) {
  return queryOptions({
    queryKey: [{ _id: 'devicePosition' }],
    async queryFn() {
      const position = await location.getCurrentPosition();
      return position && roundCoordinates(position);
    },
    ...DEVICE_QUERY_OPTIONS,
  });
}
