import { createStore } from 'zustand/vanilla';
import type { Photo, PhotoSource, PhotosService } from '../../src/services';
import type { Fake } from './fake';

interface PhotosState {
  /** Null stands for a user who cancels the picker. */
  nextPhoto: Photo | null;
  lastSource: PhotoSource | null;
}

export function createFakePhotos(): Fake<PhotosService, PhotosState> {
  const store = createStore<PhotosState>(() => ({
    nextPhoto: { uri: 'file:///photos/sample.jpg', mimeType: 'image/jpeg' },
    lastSource: null,
  }));

  return {
    store,
    async pickPhoto(source) {
      store.setState({ lastSource: source });
      return store.getState().nextPhoto;
    },
  };
}
