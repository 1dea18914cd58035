import TranslateText from '@react-native-ml-kit/translate-text';
import { createTranslation } from './createTranslation.android';

jest.mock('@react-native-ml-kit/translate-text', () => ({
  ...jest.requireActual('@react-native-ml-kit/translate-text'),
  __esModule: true,
  default: { translate: jest.fn(async ({ text }) => text.toUpperCase()) },
}));

const request = {
  texts: ['su', 'damla'],
  sourceLanguage: 'tr',
  targetLanguage: 'fa',
};

test('translates the texts in order', async () => {
  expect(await createTranslation().translate(request)).toEqual({
    status: 'translated',
    texts: ['SU', 'DAMLA'],
    attribution: 'Google Translate',
  });
});

test('downloads a missing language model', async () => {
  await createTranslation().translate(request);

  expect(TranslateText.translate).toHaveBeenLastCalledWith(
    expect.objectContaining({ downloadModelIfNeeded: true }),
  );
});

test('reports a language that ML Kit lacks', async () => {
  const result = await createTranslation().translate({
    ...request,
    targetLanguage: 'ha',
  });

  expect(result).toEqual({ status: 'unsupported' });
});
