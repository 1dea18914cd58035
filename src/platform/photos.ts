import {
  type ImageLibraryOptions,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { PhotosService } from '../services';

const MAX_PHOTO_SIDE_PIXELS = 2560;

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: 0.9,
};

export const photos: PhotosService = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, errorCode } = await launchPicker(PICKER_OPTIONS);
    if (errorCode) {
      throw new Error(
        `The picker for source "${source}" failed with "${errorCode}".`,
      );
    }
    const asset = assets?.[0];
    return asset?.uri
      ? { uri: asset.uri, mimeType: asset.type ?? 'image/jpeg' }
      : null;
  },
};
