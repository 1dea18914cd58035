import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Every method requires that Health Connect itself is available. */
export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt if needed, and returns whether laboratory results are readable. */
  requestPermission(): Promise<boolean>;
  /** Returns the FHIR JSON of each laboratory result. */
  readLaboratoryResults(): Promise<string[]>;
}

// Codegen generates no iOS code for a module whose name ends in Android.
export const NativeMedicalRecords = TurboModuleRegistry.getEnforcing<Spec>(
  'MedicalRecordsAndroid',
);
