import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

const PDF_PATH = '/cache/shared-files/record.pdf';
const pdf = {
  name: 'record.pdf',
  mimeType: 'application/pdf',
  content: Uint8Array.of(37, 255).buffer,
};

function setPlatform(system, version) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(jest.clearAllMocks);

test('moves a shared file into the directory that sign-out erases', async () => {
  await files.shareFile({ uri: 'file:///tmp/a.jpg', mimeType: 'image/jpeg' });

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    '/tmp/a.jpg',
    '/cache/shared-files/a.jpg',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared-files/a.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

test('writes the bytes of a saved file unchanged', async () => {
  await files.saveFile(pdf);

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    PDF_PATH,
    [37, 255],
    'ascii',
  );
});

test('saves to Downloads from Android 10', async () => {
  setPlatform('android', 29);

  expect(await files.saveFile(pdf)).toBe('downloads');
  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'record.pdf' }),
    'Download',
    PDF_PATH,
  );
});

test.each([
  ['ios', '18.0'],
  ['android', 28],
])('saves through the share sheet on %s %s', async (system, version) => {
  setPlatform(system, version);

  expect(await files.saveFile(pdf)).toBe('shareSheet');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${PDF_PATH}` }),
  );
});

test('erases the temporary directory', async () => {
  BlobUtil.fs.exists.mockResolvedValueOnce(true);

  await files.eraseTemporaryFiles();

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared-files');
});
