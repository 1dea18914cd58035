import { createStore } from 'zustand/vanilla';
import type {
  TranslationRequest,
  TranslationService,
} from '../../src/services';
import type { Fake } from './fake';

interface TranslationState {
  unsupportedLanguages: string[];
  shouldFail: boolean;
  requests: TranslationRequest[];
}

/** Prefixes each text with the target language, as in `[EN] Merhaba`. */
export function createFakeTranslation(): Fake<
  TranslationService,
  TranslationState
> {
  const store = createStore<TranslationState>(() => ({
    unsupportedLanguages: ['az', 'ha'],
    shouldFail: false,
    requests: [],
  }));

  return {
    store,
    Host: () => null,
    async translate(request) {
      const { texts, sourceLanguage, targetLanguage } = request;
      const { unsupportedLanguages, shouldFail, requests } = store.getState();
      store.setState({ requests: [...requests, request] });
      if (shouldFail) {
        throw new Error(
          `Simulated download failure for targetLanguage=${targetLanguage}.`,
        );
      }
      if (
        unsupportedLanguages.includes(sourceLanguage) ||
        unsupportedLanguages.includes(targetLanguage)
      ) {
        return { status: 'unsupported' };
      }
      return {
        status: 'translated',
        texts: texts.map(text => `[${targetLanguage.toUpperCase()}] ${text}`),
        attribution: 'Sample Translate',
      };
    },
  };
}
