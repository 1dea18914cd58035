import { createStore } from 'zustand/vanilla';
import type { NfcService, NfcStatus, NfcWriteResult } from '../../src/services';
import type { Fake } from './fake';

interface NfcState {
  status: NfcStatus;
  /** The content of the simulated tag. */
  tagText: string;
  writeResult: NfcWriteResult;
}

interface FakeNfc extends Fake<NfcService, NfcState> {
  /** Complete the waiting read or write, optionally with a tag that holds `tagText`. */
  tapTag(tagText?: string): void;
}

export function createFakeNfc(): FakeNfc {
  const store = createStore<NfcState>(() => ({
    status: 'enabled',
    tagText: '',
    writeResult: 'written',
  }));
  let resolveRequest: ((isTapped: boolean) => void) | undefined;

  function waitForTag(): Promise<boolean> {
    return new Promise(resolve => {
      resolveRequest = resolve;
    });
  }

  return {
    store,
    getStatus: async () => store.getState().status,
    readText: async () =>
      (await waitForTag()) ? store.getState().tagText : null,
    async writeText(tagText) {
      if (!(await waitForTag())) {
        return null;
      }
      const { writeResult } = store.getState();
      if (writeResult === 'written') {
        store.setState({ tagText });
      }
      return writeResult;
    },
    cancelRequest: async () => resolveRequest?.(false),
    openSettings: async () => store.setState({ status: 'enabled' }),
    tapTag(tagText = store.getState().tagText) {
      store.setState({ tagText });
      resolveRequest?.(true);
    },
  };
}
