import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLockService } from '../services';

export function createWakeLock(): WakeLockService {
  // The next screen can acquire the lock before the previous one releases it.
  let holderCount = 0;

  return {
    acquire() {
      holderCount += 1;
      activateKeepAwake();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
