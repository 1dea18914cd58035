import { Platform, Share } from 'react-native';
import { sharing } from './sharing';

const url = 'https://example.org/verify/1';

test.each([
  ['ios', { message: 'My certificate', url }],
  ['android', { message: `My certificate\n${url}` }],
])('shares the URL exactly once on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.share({ message: 'My certificate', url });

  expect(Share.share).toHaveBeenLastCalledWith(expected, {});
});
