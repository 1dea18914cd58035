import {
  type Language,
  LANGUAGE_CODES,
  LANGUAGES,
} from '@damla/common/languages';
import { useLanguage } from '@damla/common/useLanguage';
import { ActionIcon, Menu } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Check, Languages } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../i18n/language';

export function LanguageMenu() {
  const { t, i18n } = useTranslation('components');
  const activeLanguage = useLanguage();
  const queryClient = useQueryClient();
  // A mutation reports a failed download of the translations.
  const languageChange = useMutation({
    mutationFn: (language: Language) => selectLanguage(i18n, language),
    // Responses hold city names in the previous language.
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return (
    <Menu width={200}>
      <Menu.Target>
        <ActionIcon aria-label={t('language')}>
          <Languages />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {LANGUAGE_CODES.map(language => (
          <Menu.Item
            key={language}
            lang={language}
            aria-current={language === activeLanguage}
            rightSection={language === activeLanguage && <Check />}
            onClick={() => languageChange.mutate(language)}
          >
            {LANGUAGES[language].nativeName}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
