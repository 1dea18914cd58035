import type { Services } from '../../src/services';
import { createFakeClipboard } from './clipboard';
import { createFakeConfig } from './config';
import { FakeDatePicker } from './datePicker/FakeDatePicker';
import { createFakeFiles } from './files';
import { createFakeLinks } from './links';
import { createFakeLocalization } from './localization';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeSharing } from './sharing';
import { createFakeSocialSignIn } from './socialSignIn';
import { createFakeStorage } from './storage';
import { createFakeTranslation } from './translation';

function createDefaultFakes() {
  return {
    clipboard: createFakeClipboard(),
    config: createFakeConfig(),
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    keyValueStorage: createFakeStorage(),
    links: createFakeLinks(),
    localization: createFakeLocalization(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    socialSignIn: createFakeSocialSignIn(),
    translation: createFakeTranslation(),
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
