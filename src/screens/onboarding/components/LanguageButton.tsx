import { LANGUAGES } from '@damla/common/languages';
import { useLanguage } from '@damla/common/useLanguage';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePickerSheet } from '../../../components/pickers/LanguagePickerSheet';
import { TextLink } from '../../../components/TextLink';

export function LanguageButton() {
  const { t } = useTranslation('onboarding');
  const { nativeName } = LANGUAGES[useLanguage()];
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <TextLink
        label={nativeName}
        aria-label={t('intro.language', { language: nativeName })}
        icon={Globe}
        trailingIcon={ChevronDown}
        onPress={() => setIsPickerOpen(true)}
      />
      <LanguagePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
