import { createStore } from 'zustand/vanilla';
import type { MessageHighlightsService } from '../../src/services';
import type { Fake } from './fake';

interface MessageHighlightsState {
  urls: string[];
}

export function createFakeMessageHighlights(): Fake<
  MessageHighlightsService,
  MessageHighlightsState
> {
  const store = createStore<MessageHighlightsState>(() => ({ urls: [] }));
  return {
    store,
    subscribe(listener) {
      listener(store.getState().urls);
      return store.subscribe(({ urls }) => listener(urls));
    },
  };
}
