import { I18nManager } from 'react-native';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import RNRestart from 'react-native-restart';
import type { KeyValueStorage, LocalizationService } from '../services';

const RESTART_DIRECTION_KEY = 'restartDirection';

/** Android writes the direction flags asynchronously, and a restart ends the process. */
const RESTART_DELAY_MS = 300;

export function createLocalization(
  storage: KeyValueStorage,
): LocalizationService {
  return {
    getDeviceLanguages: () => getLocales().map(locale => locale.languageCode),
    getCountryCode: getCountry,
    getTimeZone,

    async applyLayoutDirection(direction) {
      const isRtl = direction === 'rtl';
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);

      if (I18nManager.isRTL === isRtl) {
        await storage.removeItem(RESTART_DIRECTION_KEY);
        return;
      }
      // A restart that failed to change the direction must not repeat forever.
      if ((await storage.getItem(RESTART_DIRECTION_KEY)) !== direction) {
        await storage.setItem(RESTART_DIRECTION_KEY, direction);
        await new Promise<void>(resolve =>
          setTimeout(resolve, RESTART_DELAY_MS),
        );
        RNRestart.restart();
      }
    },
  };
}
