import type { PermissionService, PermissionStatus } from '../../src/services';

export interface PermissionState {
  permissionStatus: PermissionStatus;
  /** The user's response to the next system prompt. */
  promptResponse: 'granted' | 'denied';
}

interface PermissionStore {
  getState(): PermissionState;
  setState(state: Partial<PermissionState>): void;
}

export const INITIAL_PERMISSION_STATE: PermissionState = {
  permissionStatus: 'undetermined',
  promptResponse: 'granted',
};

export function createFakePermission(
  store: PermissionStore,
): PermissionService {
  return {
    getPermissionStatus: async () => store.getState().permissionStatus,
    async requestPermission() {
      const { permissionStatus, promptResponse } = store.getState();
      if (permissionStatus === 'undetermined') {
        store.setState({ permissionStatus: promptResponse });
      }
      return store.getState().permissionStatus;
    },
  };
}
