import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createWakeLock } from './wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('keeps the display on until the last holder releases the lock', () => {
  const wakeLock = createWakeLock();
  const releaseFirstLock = wakeLock.acquire();
  const releaseSecondLock = wakeLock.acquire();

  releaseFirstLock();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecondLock();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
