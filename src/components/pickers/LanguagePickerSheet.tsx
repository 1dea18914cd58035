import {
  LANGUAGES,
  LANGUAGE_CODES,
  type Language,
} from '@damla/common/languages';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../preferences/usePreferences';
import { createTextStyles } from '../../theme/textStyles';
import { BottomSheet } from '../BottomSheet';
import { OptionCard } from '../OptionCard';
import { ThemedText } from '../ThemedText';
import { RadioGroup } from './RadioGroup';

interface LanguagePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the app's language as soon as one is selected. */
export function LanguagePickerSheet({
  isOpen,
  onClose,
}: LanguagePickerSheetProps) {
  const { t } = useTranslation('pickers');
  const { language: currentLanguage, setLanguage } = usePreferences();

  async function selectLanguage(language: Language) {
    onClose();
    await setLanguage(language);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('language.title')}>
      <RadioGroup label={t('language.title')}>
        {LANGUAGE_CODES.map(language => (
          <OptionCard
            key={language}
            title={
              // The current language's font may lack this name's script.
              <ThemedText style={createTextStyles(language).bodyLarge}>
                {LANGUAGES[language].nativeName}
              </ThemedText>
            }
            isSelected={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </RadioGroup>
    </BottomSheet>
  );
}
