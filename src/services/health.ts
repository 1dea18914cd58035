import type { BloodType } from '../api/generated';

export type HealthProvider = 'appleHealth' | 'healthConnect';

export type KnownBloodType = Exclude<BloodType, 'unknown'>;

type BloodTypeReading =
  | { status: 'found'; bloodType: KnownBloodType }
  | { status: 'denied' | 'notFound' };

export interface HealthService {
  getProvider(): HealthProvider;
  /** Whether the device has a health store that can hold a blood type. Reads no health data. */
  isAvailable(): Promise<boolean>;
  /**
   * Requests the system permission, then reads. Call it only with the user's
   * consent. HealthKit conceals a denial, so iOS reports it as `notFound`.
   */
  readBloodType(): Promise<BloodTypeReading>;
  /** Opens the app in which the user manages health data and access to it. */
  openHealthApp(): Promise<void>;
}
