import { createStore } from 'zustand/vanilla';
import type { ShareContent, SharingService } from '../../src/services';
import type { Fake } from './fake';

interface SharingState {
  sharedContents: ShareContent[];
}

export function createFakeSharing(): Fake<SharingService, SharingState> {
  const store = createStore<SharingState>(() => ({ sharedContents: [] }));

  return {
    store,
    async share(content) {
      store.setState(state => ({
        sharedContents: [...state.sharedContents, content],
      }));
    },
  };
}
