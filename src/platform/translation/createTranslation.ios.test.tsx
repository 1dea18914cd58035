import { render } from '@testing-library/react-native';
import { useIOSTranslateTasks } from 'react-native-ios-translate-tasks';
import { createTranslation } from './createTranslation.ios';

jest.mock('react-native-ios-translate-tasks', () => ({
  IOSTranslateTasksProvider: ({ children }) => children,
  useIOSTranslateTasks: jest.fn(),
}));

const request = {
  texts: ['Damla'],
  sourceLanguage: 'tr',
  targetLanguage: 'en',
};

function mountTranslation({ isSupported = true } = {}) {
  useIOSTranslateTasks.mockReturnValue({
    isSupported,
    startIOSTranslateTasks: async () => ({ translatedTexts: ['Drop'] }),
  });
  const translation = createTranslation();
  render(<translation.Host />);
  return translation;
}

test('translates through the mounted host', async () => {
  expect(await mountTranslation().translate(request)).toEqual({
    status: 'translated',
    texts: ['Drop'],
    attribution: 'Apple Translate',
  });
});

test('reports iOS 17 as unsupported', async () => {
  const translation = mountTranslation({ isSupported: false });

  expect(await translation.translate(request)).toEqual({
    status: 'unsupported',
  });
});

test('reports a language that Apple lacks', async () => {
  const result = await mountTranslation().translate({
    ...request,
    targetLanguage: 'hu',
  });

  expect(result).toEqual({ status: 'unsupported' });
});

test('accepts one request at a time', async () => {
  const translation = mountTranslation();
  const pendingResult = translation.translate(request);

  await expect(translation.translate(request)).rejects.toThrow('pending');

  await pendingResult;
  expect(await translation.translate(request)).toMatchObject({
    status: 'translated',
  });
});
