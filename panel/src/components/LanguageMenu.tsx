import { LANGUAGES, LANGUAGE_CODES } from '@damla/common/languages';
import { useLanguage } from '@damla/common/useLanguage';
import { ActionIcon, Menu } from '@mantine/core';
import { Check, Languages } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../i18n/language';

export function LanguageMenu() {
  const { t, i18n } = useTranslation('components');
  const activeLanguage = useLanguage();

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
            onClick={() => selectLanguage(i18n, language)}
          >
            {LANGUAGES[language].nativeName}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
