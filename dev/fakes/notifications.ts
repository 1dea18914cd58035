import { createStore } from 'zustand/vanilla';
import type { NotificationsService } from '../../src/services';
import type { Fake } from './fake';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from './permissions';

export function createFakeNotifications(): Fake<
  NotificationsService,
  PermissionState
> {
  const store = createStore(() => INITIAL_PERMISSION_STATE);

  return { store, ...createFakePermission(store) };
}
