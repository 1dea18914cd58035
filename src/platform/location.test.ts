import Geolocation from '@react-native-community/geolocation';
import { check, request } from 'react-native-permissions';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createLocation } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const location = createLocation(createFakeStorage());

afterEach(() => jest.clearAllMocks());

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
])('maps the library status %s to %s', async (libraryStatus, expected) => {
  check.mockResolvedValue(libraryStatus);

  expect(await location.getPermissionStatus()).toBe(expected);
});

test('reports a declined prompt as denied', async () => {
  request.mockResolvedValue('denied');

  expect(await location.requestPermission()).toBe('denied');
});

test('returns the coordinates of the current position', async () => {
  check.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 41, longitude: 29 } }),
  );

  expect(await location.getCurrentPosition()).toEqual({ lat: 41, lon: 29 });
});

test('returns null when the position request times out', async () => {
  check.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code: 3 }),
  );

  expect(await location.getCurrentPosition()).toBeNull();
});

test('does not read the position without the permission', async () => {
  check.mockResolvedValue('denied');

  expect(await location.getCurrentPosition()).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});
