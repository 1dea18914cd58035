import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  KeyValueStorage,
  LocationService,
  PermissionService,
  PermissionStatus,
} from '../services';
import { trackPermissionDenial } from './permissions';

const POSITION_TIMEOUT_MS = 10_000;
const POSITION_MAX_AGE_MS = 5 * 60_000;

const LOCATION_PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

/** The library's `denied` means that the permission can still be requested. */
const PERMISSION_STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

const systemPermission: PermissionService = {
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[await check(LOCATION_PERMISSION)],
  async requestPermission() {
    const status = PERMISSION_STATUSES[await request(LOCATION_PERMISSION)];
    return status === 'granted' ? 'granted' : 'denied';
  },
};

export function createLocation(storage: KeyValueStorage): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  return {
    ...trackPermissionDenial(systemPermission, storage, 'permission.location'),

    async getCurrentPosition() {
      if ((await systemPermission.getPermissionStatus()) !== 'granted') {
        return null;
      }
      return new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lon: coords.longitude }),
          () => resolve(null),
          {
            enableHighAccuracy: false,
            timeout: POSITION_TIMEOUT_MS,
            maximumAge: POSITION_MAX_AGE_MS,
          },
        );
      });
    },
  };
}
