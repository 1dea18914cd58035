import type { AxiosProgressEvent } from 'axios';
import { TRANSFER_TIMEOUT_MS } from '../api/httpClient';

export type UploadOptions = ReturnType<typeof createUploadOptions>;

/** Options for a generated SDK function that takes a `file`. `onProgress` receives 0 to 1. */
export function createUploadOptions(
  file: File,
  onProgress: (fraction: number) => void,
) {
  return {
    body: { file },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: (event: AxiosProgressEvent) =>
      onProgress(event.progress ?? 0),
  };
}
