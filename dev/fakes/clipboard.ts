import { createStore } from 'zustand/vanilla';
import type { ClipboardService } from '../../src/services';
import type { Fake } from './fake';

interface ClipboardState {
  text: string | null;
}

export function createFakeClipboard(): Fake<ClipboardService, ClipboardState> {
  const store = createStore<ClipboardState>(() => ({ text: null }));

  return { store, copyText: text => store.setState({ text }) };
}
