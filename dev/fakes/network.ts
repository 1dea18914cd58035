import { createStore } from 'zustand/vanilla';
import type { NetworkService } from '../../src/services';
import type { Fake } from './fake';

interface NetworkState {
  isConnected: boolean;
}

export function createFakeNetwork(): Fake<NetworkService, NetworkState> {
  const store = createStore<NetworkState>(() => ({ isConnected: true }));

  return {
    store,
    subscribe(listener) {
      listener(store.getState().isConnected);
      return store.subscribe(({ isConnected }) => listener(isConnected));
    },
  };
}
