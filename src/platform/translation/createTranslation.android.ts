import TranslateText, {
  TranslateLanguage,
} from '@react-native-ml-kit/translate-text';
import type { TranslationService } from '../../services';

function findSupportedLanguage(code: string): TranslateLanguage | undefined {
  return Object.values(TranslateLanguage).find(language => language === code);
}

export function createTranslation(): TranslationService {
  return {
    Host: () => null,

    async translate(request) {
      const sourceLanguage = findSupportedLanguage(request.sourceLanguage);
      const targetLanguage = findSupportedLanguage(request.targetLanguage);
      if (!sourceLanguage || !targetLanguage) {
        return { status: 'unsupported' };
      }

      const results = await Promise.all(
        request.texts.map(text =>
          TranslateText.translate({
            text,
            sourceLanguage,
            targetLanguage,
            downloadModelIfNeeded: true,
          }),
        ),
      );
      // The library declares an empty result type, but resolves to a string.
      return {
        status: 'translated',
        texts: results.map(String),
        attribution: 'Google Translate',
      };
    },
  };
}
