import { createStore } from 'zustand/vanilla';
import type { LayoutDirection, LocalizationService } from '../../src/services';
import type { Fake } from './fake';

interface LocalizationState {
  deviceLanguages: string[];
  timeZone: string;
  layoutDirection: LayoutDirection;
}

export function createFakeLocalization(): Fake<
  LocalizationService,
  LocalizationState
> {
  const store = createStore<LocalizationState>(() => ({
    deviceLanguages: ['en'],
    timeZone: 'Europe/Istanbul',
    layoutDirection: 'ltr',
  }));

  return {
    store,
    getDeviceLanguages: () => store.getState().deviceLanguages,
    getTimeZone: () => store.getState().timeZone,
    async applyLayoutDirection(layoutDirection) {
      store.setState({ layoutDirection });
    },
  };
}
