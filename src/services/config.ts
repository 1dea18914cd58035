/** Build-time settings. An empty OAuth value disables that provider. */
export interface AppConfig {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
  /** Services ID and redirect URL of Apple's web flow, which Android uses. */
  appleServicesId: string;
  appleRedirectUrl: string;
  /** A public token. Empty hides the map. */
  mapboxAccessToken: string;
}
