import { createStore } from 'zustand/vanilla';
import type { DirectionsDestination, LinksService } from '../../src/services';
import type { Fake } from './fake';

interface LinksState {
  initialUrl: string | null;
  openedUrls: string[];
  openedDirections: DirectionsDestination[];
  systemSettingsOpenCount: number;
}

interface FakeLinksService extends LinksService {
  /** Simulates the system opening `url` in the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): Fake<FakeLinksService, LinksState> {
  const listeners = new Set<(url: string) => void>();
  const store = createStore<LinksState>(() => ({
    initialUrl: null,
    openedUrls: [],
    openedDirections: [],
    systemSettingsOpenCount: 0,
  }));

  return {
    store,
    receiveUrl: url => listeners.forEach(listener => listener(url)),
    getInitialUrl: async () => store.getState().initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openUrl(url) {
      store.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
    },
    async openDirections(destination) {
      store.setState(state => ({
        openedDirections: [...state.openedDirections, destination],
      }));
    },
    async openSystemSettings() {
      store.setState(state => ({
        systemSettingsOpenCount: state.systemSettingsOpenCount + 1,
      }));
    },
  };
}
