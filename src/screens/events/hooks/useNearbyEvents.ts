import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchEventPins, searchEvents } from '../../../api/generated';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { useServices } from '../../../services';
import { getDevicePositionOptions } from '../deviceLocation';
import type { RadiusKm } from '../searchRadius';

export type NearbyEvents = ReturnType<typeof useNearbyEvents>;

/**
 * Search around the device, or else around the centre of the profile's city. Each request reads
 * the position itself, because a query key would put it in the offline cache.
 */
export function useNearbyEvents(radiusKm: RadiusKm) {
  const { location, map } = useServices();
  const { city } = useCurrentUser();
  const queryClient = useQueryClient();
  // The position is never read for a screen that is out of view.
  const isFocused = useIsFocused();
  const positionOptions = getDevicePositionOptions(location);
  const sharedKey = { tags: ['events'], city, radiusKm };

  const { data: position = null } = useQuery({
    ...positionOptions,
    enabled: isFocused,
  });

  const listQuery = useInfiniteQuery({
    queryKey: [{ _id: 'searchEvents', _infinite: true, ...sharedKey }],
    async queryFn({ pageParam: cursor, signal }) {
      const centre = await queryClient.fetchQuery(positionOptions);
      const { data } = await searchEvents({
        body: { ...centre, radiusKm },
        query: { cursor },
        signal,
      });
      return { ...data, isAroundCityCentre: centre === null };
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled: isFocused,
    // The user may have changed the permission in the system's settings.
    refetchOnWindowFocus: 'always',
  });

  const pinsQuery = useQuery({
    queryKey: [{ _id: 'searchEventPins', ...sharedKey }],
    async queryFn({ signal }) {
      const centre = await queryClient.fetchQuery(positionOptions);
      const { data } = await searchEventPins({
        body: { ...centre, radiusKm },
        signal,
      });
      return data.items;
    },
    enabled: isFocused && map.isAvailable,
    refetchOnWindowFocus: 'always',
  });

  const pages = listQuery.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  const refetch: typeof listQuery.refetch = options => {
    pinsQuery.refetch(options);
    return listQuery.refetch(options);
  };

  return {
    query: { ...listQuery, items, refetch },
    totalCount: pages?.[0].totalCount,
    isAroundCityCentre: pages?.[0].isAroundCityCentre ?? position === null,
    pins: pinsQuery.data,
    position,
  };
}
