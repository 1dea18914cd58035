import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Sends a `WidgetSnapshot` to WidgetKit on iOS, and to Wear OS on Android. */
  publishSnapshot(json: string): void;
  /** `json` is an array of `SearchItem`. */
  replaceSearchItems(json: string): Promise<void>;

  // Only iOS supports the remaining members.
  areLiveActivitiesEnabled(): Promise<boolean>;
  /** `json` is a `Countdown`. */
  displayLiveActivity(json: string): Promise<void>;
  endLiveActivity(countdownId: string): Promise<void>;
  /** Emits `onHighlightsChange` with the URLs, at once and after each change. */
  observeHighlights(): Promise<void>;
  readonly onHighlightsChange: CodegenTypes.EventEmitter<string[]>;
}

export const NativeSystemSurfaces =
  TurboModuleRegistry.getEnforcing<Spec>('SystemSurfaces');
