import {
  findBestLanguage,
  LANGUAGES,
  LANGUAGE_CODES,
  type Language,
} from '@damla/common/languages';
import { activateLanguage } from '@damla/common/translations';
import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { namespaceLoaders } from '../i18n/namespaces';
import type { Appearance, Services } from '../services';
import { readStoredJson } from '../utils/storedJson';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  /** Null follows the device's language. */
  language: z.enum(LANGUAGE_CODES).nullable().default(null),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  isMotionReduced: z.boolean().default(false),
});

type PreferenceValues = z.infer<typeof preferencesSchema>;

/** Settings of the device rather than of a user: they survive sign-out. */
export interface Preferences {
  store: StoreApi<PreferenceValues>;
  /** Restarts the app when the layout direction changes. */
  setLanguage(language: Language): Promise<void>;
  setAppearance(appearance: Appearance): Promise<void>;
  setMotionReduced(isMotionReduced: boolean): Promise<void>;
}

/** Read the stored preferences, and apply their language to `i18n` and to the layout. */
export async function loadPreferences(
  { keyValueStorage, localization, systemAppearance }: Services,
  i18n: I18n,
): Promise<Preferences> {
  const storedValues = await readStoredJson(
    keyValueStorage,
    PREFERENCES_KEY,
    preferencesSchema,
  );
  const store = createStore(() => storedValues ?? preferencesSchema.parse({}));

  function saveChanges(changes: Partial<PreferenceValues>): Promise<void> {
    store.setState(changes);
    return keyValueStorage.setItem(
      PREFERENCES_KEY,
      JSON.stringify(store.getState()),
    );
  }

  async function applyLanguage(): Promise<void> {
    const language =
      store.getState().language ??
      findBestLanguage(localization.getDeviceLanguages());
    await activateLanguage(i18n, language, namespaceLoaders);
    await localization.applyLayoutDirection(LANGUAGES[language].direction);
  }

  systemAppearance.applyAppearance(store.getState().appearance);
  await applyLanguage();

  return {
    store,
    async setLanguage(language) {
      await saveChanges({ language });
      await applyLanguage();
    },
    setAppearance(appearance) {
      systemAppearance.applyAppearance(appearance);
      return saveChanges({ appearance });
    },
    setMotionReduced: isMotionReduced => saveChanges({ isMotionReduced }),
  };
}
