import { createStore } from 'zustand/vanilla';
import type { Appearance, SystemAppearanceService } from '../../src/services';
import type { Fake } from './fake';

interface SystemAppearanceState {
  appearance: Appearance;
}

export function createFakeSystemAppearance(): Fake<
  SystemAppearanceService,
  SystemAppearanceState
> {
  const store = createStore<SystemAppearanceState>(() => ({
    appearance: 'system',
  }));

  return {
    store,
    applyAppearance: appearance => store.setState({ appearance }),
  };
}
