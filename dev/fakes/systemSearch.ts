import { createStore } from 'zustand/vanilla';
import type { SearchItem, SystemSearchService } from '../../src/services';
import type { Fake } from './fake';

interface SystemSearchState {
  items: SearchItem[];
}

export function createFakeSystemSearch(): Fake<
  SystemSearchService,
  SystemSearchState
> {
  const store = createStore<SystemSearchState>(() => ({ items: [] }));
  return { store, replaceItems: async items => store.setState({ items }) };
}
