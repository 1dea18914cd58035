import { createStore } from 'zustand/vanilla';
import type { WakeLockService } from '../../src/services';
import type { Fake } from './fake';

interface WakeLockState {
  isHeld: boolean;
}

export function createFakeWakeLock(): Fake<WakeLockService, WakeLockState> {
  const store = createStore<WakeLockState>(() => ({ isHeld: false }));

  return {
    store,
    acquire() {
      store.setState({ isHeld: true });
      return () => store.setState({ isHeld: false });
    },
  };
}
