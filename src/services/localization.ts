export type LayoutDirection = 'ltr' | 'rtl';

export interface LocalizationService {
  /** ISO 639-1 codes, in the user's order of preference. */
  getDeviceLanguages(): string[];
  /** ISO 3166-1 alpha-2 code of the device's region. */
  getCountryCode(): string;
  /** IANA name of the device's time zone. */
  getTimeZone(): string;
  /**
   * Call at start-up and after a language change. Restarts the app when the
   * native direction differs, so await saving the language first.
   */
  applyLayoutDirection(direction: LayoutDirection): Promise<void>;
}
