import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns and clears the URL with which the iOS scene connected. */
  takeUrl(): Promise<string | null>;
}

/** Null on Android, where the launch URL reaches `Linking`. */
export const NativePendingLink = TurboModuleRegistry.get<Spec>('PendingLink');
