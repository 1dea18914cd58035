import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('returns the photo from the %s', async (source, launchPicker) => {
  launchPicker.mockResolvedValueOnce({
    assets: [{ uri: 'file:///a.png', type: 'image/png' }],
  });

  expect(await photos.pickPhoto(source)).toEqual({
    uri: 'file:///a.png',
    mimeType: 'image/png',
  });
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

  expect(await photos.pickPhoto('library')).toBeNull();
});

test('rejects with the error code of the picker', async () => {
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

  await expect(photos.pickPhoto('camera')).rejects.toThrow(
    'camera_unavailable',
  );
});
