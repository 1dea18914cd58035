import { createStore } from 'zustand/vanilla';
import type { HapticsService, VibrationPattern } from '../../src/services';
import type { Fake } from './fake';

interface HapticsState {
  lastPattern: VibrationPattern | null;
}

export function createFakeHaptics(): Fake<HapticsService, HapticsState> {
  const store = createStore<HapticsState>(() => ({ lastPattern: null }));
  return { store, vibrate: lastPattern => store.setState({ lastPattern }) };
}
