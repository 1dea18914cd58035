import { toApiError } from '@damla/common/api/ApiError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface FileRules {
  /** Lower case, without the dot. */
  extensions: string[];
  maxMegabytes: number;
}

export type FileRefusal = 'wrongType' | 'tooLarge';

export const IMAGE_RULES: FileRules = {
  extensions: ['jpg', 'jpeg', 'png', 'webp'],
  maxMegabytes: 10,
};

/** Check `file` before it is sent. The server checks its content. */
export function getFileRefusal(
  file: Pick<File, 'name' | 'size'>,
  rules: FileRules,
): FileRefusal | null {
  if (
    !rules.extensions.some(extension =>
      file.name.toLowerCase().endsWith(`.${extension}`),
    )
  ) {
    return 'wrongType';
  }
  return file.size > rules.maxMegabytes * BYTES_PER_MEGABYTE
    ? 'tooLarge'
    : null;
}

/** Return why the server refused an uploaded file, or null if `error` has another cause. */
export function getUploadRefusal(error: unknown): FileRefusal | null {
  const { status, code, fields } = toApiError(error);
  if (status === 413 || fields.file === 'too_large') {
    return 'tooLarge';
  }
  return code === 'validation_failed' && fields.file ? 'wrongType' : null;
}
