import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createLocalization } from './localization';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'tr', languageTag: 'tr-TR' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));

afterEach(() => jest.clearAllMocks());

test('lists device languages without their regions', () => {
  expect(createLocalization(createFakeStorage()).getDeviceLanguages()).toEqual([
    'tr',
    'en',
  ]);
});

test('forces right-to-left and restarts when the direction changes', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await createLocalization(createFakeStorage()).applyLayoutDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});

test('pins an unchanged direction without a restart', async () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  await createLocalization(createFakeStorage()).applyLayoutDirection('ltr');

  expect(allowRtl).toHaveBeenCalledWith(false);
  expect(RNRestart.restart).not.toHaveBeenCalled();
});

test('does not repeat a restart that failed to change the direction', async () => {
  const storage = createFakeStorage();

  await createLocalization(storage).applyLayoutDirection('rtl');
  await createLocalization(storage).applyLayoutDirection('rtl');

  expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});
