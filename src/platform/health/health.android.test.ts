import { getSdkStatus } from 'react-native-health-connect';
import { buildObservation } from '../../../dev/testing/fhirObservations';
import { NativeMedicalRecords } from '../specs/NativeMedicalRecordsAndroid';
import { health } from './health.android';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(async () => 3),
}));
jest.mock('../specs/NativeMedicalRecordsAndroid', () => ({
  NativeMedicalRecords: {
    isAvailable: jest.fn(),
    requestPermission: jest.fn(async () => true),
    readLaboratoryResults: jest.fn(async () => []),
  },
}));

beforeEach(jest.clearAllMocks);

test('is unavailable without Health Connect', async () => {
  getSdkStatus.mockResolvedValueOnce(1);

  expect(await health.isAvailable()).toBe(false);
  expect(NativeMedicalRecords.isAvailable).not.toHaveBeenCalled();
});

test.each([true, false])(
  'availability follows medical records support=%s',
  async isSupported => {
    NativeMedicalRecords.isAvailable.mockResolvedValueOnce(isSupported);

    expect(await health.isAvailable()).toBe(isSupported);
  },
);

test('returns only the blood type of the laboratory results', async () => {
  NativeMedicalRecords.readLaboratoryResults.mockResolvedValueOnce([
    buildObservation(),
  ]);

  expect(await health.readBloodType()).toEqual({
    status: 'found',
    bloodType: 'A+',
  });
});

test('reports notFound without laboratory results', async () => {
  expect(await health.readBloodType()).toEqual({ status: 'notFound' });
});

test('reads nothing when the permission is denied', async () => {
  NativeMedicalRecords.requestPermission.mockResolvedValueOnce(false);

  expect(await health.readBloodType()).toEqual({ status: 'denied' });
  expect(NativeMedicalRecords.readLaboratoryResults).not.toHaveBeenCalled();
});
