import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FilesService, SharedFile } from '../services';

// From Android 10, writing to Downloads needs no permission.
const MEDIA_STORE_DOWNLOADS_API_LEVEL = 29;
const FILE_SCHEME = 'file://';

const { fs, MediaCollection } = BlobUtil;

// A receiving app can read a file after the sheet has closed, so files stay here until sign-out.
const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/shared-files`;

async function prepareTemporaryPath(fileName: string): Promise<string> {
  if (!(await fs.exists(TEMPORARY_DIRECTORY))) {
    await fs.mkdir(TEMPORARY_DIRECTORY);
  }
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

async function openShareSheet(
  path: string,
  { mimeType, title, message }: Omit<SharedFile, 'uri'>,
): Promise<void> {
  await Share.open({
    url: FILE_SCHEME + path,
    type: mimeType,
    title,
    subject: title,
    message,
    failOnCancel: false,
  });
}

export const files: FilesService = {
  async shareFile({ uri, ...details }) {
    const path = await prepareTemporaryPath(
      uri.slice(uri.lastIndexOf('/') + 1),
    );
    await fs.mv(uri.replace(FILE_SCHEME, ''), path);
    await openShareSheet(path, details);
  },

  async saveFile({ name, mimeType, content }) {
    const path = await prepareTemporaryPath(name);
    // `ascii` is the library's name for an array of bytes.
    await fs.writeFile(path, Array.from(new Uint8Array(content)), 'ascii');

    if (
      Platform.OS === 'android' &&
      Platform.Version >= MEDIA_STORE_DOWNLOADS_API_LEVEL
    ) {
      await MediaCollection.copyToMediaStore(
        { name, mimeType, parentFolder: '' },
        'Download',
        path,
      );
      return 'downloads';
    }
    await openShareSheet(path, { mimeType });
    return 'shareSheet';
  },

  async eraseTemporaryFiles() {
    if (await fs.exists(TEMPORARY_DIRECTORY)) {
      await fs.unlink(TEMPORARY_DIRECTORY);
    }
  },
};
