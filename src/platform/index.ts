import type { AppConfig, Services } from '../services';
import { createBackgroundWork } from './backgroundWork';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { createCountdown } from './countdown';
import { files } from './files';
import { haptics } from './haptics';
import { health } from './health/health';
import { keyValueStorage, platformStorage } from './keyValueStorage';
import { links } from './links';
import { createLocalization } from './localization';
import { createLocation } from './location';
import { createMap } from './map/createMap';
import { messageHighlights } from './messageHighlights';
import { ModalDatePicker } from './ModalDatePicker';
import { createNetwork } from './network';
import { nfc } from './nfc';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { scanner } from './scanner';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import { systemAppearance } from './systemAppearance';
import { systemSearch } from './systemSearch';
import { textScaling } from './textScaling';
import { createTranslation } from './translation/createTranslation';
import { createWakeLock } from './wakeLock';
import { wallet } from './wallet';
import { createWidgets } from './widgets/widgets';

export { registerHeadlessTasks } from './backgroundWork';
export { readAppConfig } from './config';
export { registerWidgetTask } from './widgets/androidWidgets';

export function createNativeServices(config: AppConfig): Services {
  return {
    backgroundWork: createBackgroundWork(),
    calendar,
    clipboard,
    config,
    countdown: createCountdown(),
    DatePicker: ModalDatePicker,
    files,
    haptics,
    health,
    keyValueStorage,
    links,
    localization: createLocalization(platformStorage),
    location: createLocation(platformStorage),
    map: createMap(config.mapboxAccessToken),
    messageHighlights,
    network: createNetwork(),
    nfc,
    notifications: createNotifications(platformStorage),
    photos,
    scanner,
    secureStorage: createSecureStorage(platformStorage),
    sharing,
    socialSignIn: createSocialSignIn(config),
    systemAppearance,
    systemSearch,
    textScaling,
    translation: createTranslation(),
    wakeLock: createWakeLock(),
    wallet,
    widgets: createWidgets(),
  };
}
