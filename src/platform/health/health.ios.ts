import { Linking } from 'react-native';
import HealthKit from 'react-native-health';
import type { HealthService } from '../../services';
import { parseBloodType } from './parseBloodType';

const HEALTH_APP_URL = 'x-apple-health://';

function callHealthKit<Result>(
  call: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call((error, result) => (error ? reject(error) : resolve(result))),
  );
}

export const health: HealthService = {
  getProvider: () => 'appleHealth',

  isAvailable: () => callHealthKit(callback => HealthKit.isAvailable(callback)),

  async readBloodType() {
    const read = [HealthKit.Constants.Permissions.BloodType];
    await callHealthKit(callback =>
      HealthKit.initHealthKit({ permissions: { read, write: [] } }, callback),
    );
    // The library declares a number, but returns text such as `O+` or `unknown`.
    const { value } = await callHealthKit<{ value: unknown }>(callback =>
      HealthKit.getBloodType({}, callback),
    );
    const bloodType = parseBloodType(String(value));
    return bloodType ? { status: 'found', bloodType } : { status: 'notFound' };
  },

  openHealthApp: () => Linking.openURL(HEALTH_APP_URL),
};
