import { createStore } from 'zustand/vanilla';
import type { LayoutDirection, LocalizationService } from '../../src/services';
import type { Fake } from './fake';

interface LocalizationState {
  deviceLanguages: string[];
  countryCode: string;
  timeZone: string;
  layoutDirection: LayoutDirection;
}

export function createFakeLocalization(): Fake<
  LocalizationService,
  LocalizationState
> {
  const store = createStore<LocalizationState>(() => ({
    deviceLanguages: ['en'],
    countryCode: 'TR',
    timeZone: 'Europe/Istanbul',
    layoutDirection: 'ltr',
  }));

  return {
    store,
    getDeviceLanguages: () => store.getState().deviceLanguages,
    getCountryCode: () => store.getState().countryCode,
    getTimeZone: () => store.getState().timeZone,
    async applyLayoutDirection(layoutDirection) {
      store.setState({ layoutDirection });
    },
  };
}
