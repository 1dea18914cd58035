import { Linking, Platform } from 'react-native';
import { links } from './links';
import * as pendingLinkSpec from './specs/NativePendingLink';

jest.mock('./specs/NativePendingLink', () => ({
  __esModule: true,
  NativePendingLink: null,
}));

const LISTING_URL = 'damla://share/listing/1';

function setPendingUrl(url) {
  const takeUrl = jest.fn().mockResolvedValueOnce(url).mockResolvedValue(null);
  jest.replaceProperty(pendingLinkSpec, 'NativePendingLink', { takeUrl });
}

afterEach(() => jest.restoreAllMocks());

test('reads the initial URL from the pending link on iOS', async () => {
  setPendingUrl(LISTING_URL);

  expect(await links.getInitialUrl()).toBe(LISTING_URL);
});

test('reads the initial URL from the launch intent on Android', async () => {
  Linking.getInitialURL.mockResolvedValue(LISTING_URL);

  expect(await links.getInitialUrl()).toBe(LISTING_URL);
});

test('delivers a URL once when it is both pending and emitted', async () => {
  setPendingUrl(LISTING_URL);
  const listener = jest.fn();
  links.subscribe(listener);

  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: LISTING_URL });

  expect(listener).toHaveBeenCalledWith(LISTING_URL);
  expect(await links.getInitialUrl()).toBeNull();
});

test.each([
  ['ios', { lat: 41, lon: 29.5 }, 'https://maps.apple.com/?daddr=41,29.5'],
  ['android', { lat: 41, lon: 29.5 }, 'geo:0,0?q=41,29.5'],
  ['android', { address: 'A&B #3' }, 'geo:0,0?q=A%26B%20%233'],
])('opens directions on %s to %j', async (platform, destination, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections(destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});
