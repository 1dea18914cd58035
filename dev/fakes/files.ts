import { createStore } from 'zustand/vanilla';
import type {
  DownloadedFile,
  FilesService,
  SharedFile,
} from '../../src/services';
import type { Fake } from './fake';

interface FilesState {
  sharedFiles: SharedFile[];
  savedFileNames: string[];
}

/** `onSave` receives each saved file with its content, which the store does not keep. */
export function createFakeFiles(
  onSave?: (file: DownloadedFile) => void,
): Fake<FilesService, FilesState> {
  const store = createStore<FilesState>(() => ({
    sharedFiles: [],
    savedFileNames: [],
  }));

  return {
    store,
    async shareFile(file) {
      store.setState(state => ({ sharedFiles: [...state.sharedFiles, file] }));
    },
    async saveFile(file) {
      store.setState(state => ({
        savedFileNames: [...state.savedFileNames, file.name],
      }));
      onSave?.(file);
      return 'downloads';
    },
    eraseTemporaryFiles: async () => store.setState(store.getInitialState()),
  };
}
