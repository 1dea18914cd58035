import { createStore } from 'zustand/vanilla';
import type {
  HealthProvider,
  HealthService,
  KnownBloodType,
} from '../../src/services';
import type { Fake } from './fake';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from './permissions';

interface HealthState extends PermissionState {
  provider: HealthProvider;
  isAvailable: boolean;
  bloodType: KnownBloodType | null;
  shouldFail: boolean;
  openedAppCount: number;
}

export function createFakeHealth(): Fake<HealthService, HealthState> {
  const store = createStore<HealthState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    provider: 'healthConnect',
    isAvailable: true,
    bloodType: 'A+',
    shouldFail: false,
    openedAppCount: 0,
  }));
  const { requestPermission } = createFakePermission(store);

  return {
    store,
    getProvider: () => store.getState().provider,
    isAvailable: async () => store.getState().isAvailable,
    async readBloodType() {
      const { provider, bloodType, shouldFail } = store.getState();
      if (shouldFail) {
        throw new Error(`Simulated read failure for provider=${provider}.`);
      }
      if ((await requestPermission()) === 'denied') {
        return { status: provider === 'appleHealth' ? 'notFound' : 'denied' };
      }
      return bloodType
        ? { status: 'found', bloodType }
        : { status: 'notFound' };
    },
    async openHealthApp() {
      store.setState(state => ({ openedAppCount: state.openedAppCount + 1 }));
    },
  };
}
