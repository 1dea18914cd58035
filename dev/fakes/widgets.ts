import { createStore } from 'zustand/vanilla';
import type { WidgetSnapshot, WidgetsService } from '../../src/services';
import type { Fake } from './fake';

interface WidgetsState {
  snapshot: WidgetSnapshot | null;
}

export function createFakeWidgets(): Fake<WidgetsService, WidgetsState> {
  const store = createStore<WidgetsState>(() => ({ snapshot: null }));
  return {
    store,
    publishSnapshot: async snapshot => store.setState({ snapshot }),
  };
}
