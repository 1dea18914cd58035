import { createRef, useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IOSTranslateTasksProvider,
  useIOSTranslateTasks,
} from 'react-native-ios-translate-tasks';
import type { TranslationService } from '../../services';

type Translator = ReturnType<typeof useIOSTranslateTasks>;

/** The library's rejection for an unsupported pair has only a localized message. */
const SUPPORTED_LANGUAGES = ['ar', 'de', 'en', 'es', 'fr', 'ru', 'tr'];

function TranslatorHandle({ ref }: { ref: Ref<Translator> }) {
  const translator = useIOSTranslateTasks();
  useImperativeHandle(ref, () => translator);
  return null;
}

export function createTranslation(): TranslationService {
  const translatorRef = createRef<Translator>();
  let isTranslating = false;

  return {
    Host: () => (
      <View aria-hidden style={styles.host}>
        <IOSTranslateTasksProvider>
          <TranslatorHandle ref={translatorRef} />
        </IOSTranslateTasksProvider>
      </View>
    ),

    async translate({ texts, sourceLanguage, targetLanguage }) {
      const translator = translatorRef.current;
      if (!translator) {
        throw new Error('translate requires a mounted translation.Host.');
      }
      if (
        !translator.isSupported ||
        !SUPPORTED_LANGUAGES.includes(sourceLanguage) ||
        !SUPPORTED_LANGUAGES.includes(targetLanguage)
      ) {
        return { status: 'unsupported' };
      }
      // The library holds one promise, so a second request would receive the first one's texts.
      if (isTranslating) {
        throw new Error(
          'translate was called while another request is pending.',
        );
      }

      isTranslating = true;
      try {
        const { translatedTexts } = await translator.startIOSTranslateTasks(
          texts,
          { sourceLanguage, targetLanguage },
        );
        return {
          status: 'translated',
          texts: translatedTexts,
          attribution: 'Apple Translate',
        };
      } finally {
        isTranslating = false;
      }
    },
  };
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
