import type { Services } from '../../src/services';
import { createFakeBackgroundWork } from './backgroundWork';
import { createFakeCalendar } from './calendar';
import { createFakeClipboard } from './clipboard';
import { createFakeConfig } from './config';
import { createFakeCountdown } from './countdown';
import { FakeDatePicker } from './datePicker/FakeDatePicker';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeHealth } from './health';
import { createFakeLinks } from './links';
import { createFakeLocalization } from './localization';
import { createFakeLocation } from './location';
import { createFakeMap } from './map/createFakeMap';
import { createFakeMessageHighlights } from './messageHighlights';
import { createFakeNetwork } from './network';
import { createFakeNfc } from './nfc';
import { createFakeNotifications } from './notifications';
import { createFakePhotos } from './photos';
import { createFakeScanner } from './scanner';
import { createFakeSharing } from './sharing';
import { createFakeSocialSignIn } from './socialSignIn';
import { createFakeSystemAppearance } from './systemAppearance';
import { createFakeSystemSearch } from './systemSearch';
import { createFakeStorage } from './storage';
import { createFakeTextScaling } from './textScaling';
import { createFakeTranslation } from './translation';
import { createFakeWakeLock } from './wakeLock';
import { createFakeWallet } from './wallet';
import { createFakeWidgets } from './widgets';

function createDefaultFakes() {
  return {
    backgroundWork: createFakeBackgroundWork(),
    calendar: createFakeCalendar(),
    clipboard: createFakeClipboard(),
    config: createFakeConfig(),
    countdown: createFakeCountdown(),
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    health: createFakeHealth(),
    keyValueStorage: createFakeStorage(),
    links: createFakeLinks(),
    localization: createFakeLocalization(),
    location: createFakeLocation(),
    map: createFakeMap(),
    messageHighlights: createFakeMessageHighlights(),
    network: createFakeNetwork(),
    nfc: createFakeNfc(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    scanner: createFakeScanner(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    socialSignIn: createFakeSocialSignIn(),
    systemAppearance: createFakeSystemAppearance(),
    systemSearch: createFakeSystemSearch(),
    textScaling: createFakeTextScaling(),
    translation: createFakeTranslation(),
    wakeLock: createFakeWakeLock(),
    wallet: createFakeWallet(),
    widgets: createFakeWidgets(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

/** Returns a fresh fake of every service that `overrides` does not replace. */
export function createFakeServices<
  Overrides extends Partial<Services> = Record<never, never>,
>(
  overrides?: Overrides,
): Omit<FakeServices, keyof Overrides> & Required<Overrides> {
  return { ...createDefaultFakes(), ...(overrides as Required<Overrides>) };
}
