import type { AppConfig, Services } from '../services';
import { clipboard } from './clipboard';
import { files } from './files';
import { keyValueStorage, platformStorage } from './keyValueStorage';
import { links } from './links';
import { createLocalization } from './localization';
import { createLocation } from './location';
import { ModalDatePicker } from './ModalDatePicker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import { createTranslation } from './translation/createTranslation';

export { readAppConfig } from './config';

export function createNativeServices(config: AppConfig): Services {
  return {
    clipboard,
    config,
    DatePicker: ModalDatePicker,
    files,
    keyValueStorage,
    links,
    localization: createLocalization(platformStorage),
    location: createLocation(platformStorage),
    network: createNetwork(),
    notifications: createNotifications(platformStorage),
    secureStorage: createSecureStorage(platformStorage),
    sharing,
    socialSignIn: createSocialSignIn(config),
    translation: createTranslation(),
  };
}
