import { createStore } from 'zustand/vanilla';
import type { Coordinates, LocationService } from '../../src/services';
import type { Fake } from './fake';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from './permissions';

interface LocationState extends PermissionState {
  position: Coordinates | null;
}

const KADIKOY_COORDINATES = { lat: 40.9903, lon: 29.0275 };

export function createFakeLocation(): Fake<LocationService, LocationState> {
  const store = createStore<LocationState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    position: KADIKOY_COORDINATES,
  }));

  return {
    store,
    ...createFakePermission(store),
    async getCurrentPosition() {
      const { permissionStatus, position } = store.getState();
      return permissionStatus === 'granted' ? position : null;
    },
  };
}
