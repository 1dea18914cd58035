import type { AppConfig, Services } from '../services';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { keyValueStorage, platformStorage } from './keyValueStorage';
import { links } from './links';
import { createLocalization } from './localization';
import { createLocation } from './location';
import { ModalDatePicker } from './ModalDatePicker';
import { createNetwork } from './network';
import { nfc } from './nfc';
import { createNotifications } from './notifications';
import { scanner } from './scanner';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import { createTranslation } from './translation/createTranslation';
import { createWakeLock } from './wakeLock';

export { readAppConfig } from './config';

export function createNativeServices(config: AppConfig): Services {
  return {
    clipboard,
    config,
    DatePicker: ModalDatePicker,
    files,
    haptics,
    keyValueStorage,
    links,
    localization: createLocalization(platformStorage),
    location: createLocation(platformStorage),
    network: createNetwork(),
    nfc,
    notifications: createNotifications(platformStorage),
    scanner,
    secureStorage: createSecureStorage(platformStorage),
    sharing,
    socialSignIn: createSocialSignIn(config),
    translation: createTranslation(),
    wakeLock: createWakeLock(),
  };
}
