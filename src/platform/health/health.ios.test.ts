import HealthKit from 'react-native-health';
import { health } from './health.ios';

jest.mock('react-native-health', () => ({
  Constants: jest.requireActual('react-native-health').Constants,
  isAvailable: jest.fn(),
  initHealthKit: jest.fn((_options, callback) => callback(null, true)),
  getBloodType: jest.fn((_options, callback) =>
    callback(null, { value: 'O-' }),
  ),
}));

test.each([true, false])('reports availability=%s', async isAvailable => {
  HealthKit.isAvailable.mockImplementationOnce(callback =>
    callback(null, isAvailable),
  );

  expect(await health.isAvailable()).toBe(isAvailable);
});

test('requests read access to the blood type only', async () => {
  await health.readBloodType();

  expect(HealthKit.initHealthKit).toHaveBeenCalledWith(
    { permissions: { read: ['BloodType'], write: [] } },
    expect.any(Function),
  );
});

test('converts the letter O to the digit 0', async () => {
  expect(await health.readBloodType()).toEqual({
    status: 'found',
    bloodType: '0-',
  });
});

test('reports an unset or concealed type as notFound', async () => {
  HealthKit.getBloodType.mockImplementationOnce((_options, callback) =>
    callback(null, { value: 'unknown' }),
  );

  expect(await health.readBloodType()).toEqual({ status: 'notFound' });
});

test('rejects when the authorization request fails', async () => {
  const error = { message: 'Missing entitlement' };
  HealthKit.initHealthKit.mockImplementationOnce((_options, callback) =>
    callback(error),
  );

  await expect(health.readBloodType()).rejects.toBe(error);
});
