export type PhotoSource = 'camera' | 'library';

export interface Photo {
  /** `file://` URI of a temporary copy. */
  uri: string;
  mimeType: string;
}

export interface PhotosService {
  /** Returns null if the user cancels. The source `camera` requires the camera permission. */
  pickPhoto(source: PhotoSource): Promise<Photo | null>;
}
