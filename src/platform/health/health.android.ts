import {
  getSdkStatus,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthService } from '../../services';
import { NativeMedicalRecords } from '../specs/NativeMedicalRecordsAndroid';
import { findLatestBloodType } from './fhir';

/** Health Connect has no blood type record, so the type comes from its laboratory results. */
export const health: HealthService = {
  getProvider: () => 'healthConnect',

  async isAvailable() {
    const sdkStatus = await getSdkStatus();
    return (
      sdkStatus === SdkAvailabilityStatus.SDK_AVAILABLE &&
      NativeMedicalRecords.isAvailable()
    );
  },

  async readBloodType() {
    if (!(await NativeMedicalRecords.requestPermission())) {
      return { status: 'denied' };
    }
    const resources = await NativeMedicalRecords.readLaboratoryResults();
    const bloodType = findLatestBloodType(resources);
    return bloodType ? { status: 'found', bloodType } : { status: 'notFound' };
  },

  openHealthApp: async () => openHealthConnectSettings(),
};
