import { useLanguage } from '@damla/common/useLanguage';
import { useTranslation } from 'react-i18next';
import { useServices, type DatePickerProps } from '../../services';
import { useTheme } from '../../theme/useTheme';

/** The device's date picker in the app's language and colour scheme. */
export function ThemedDatePicker(
  props: Omit<DatePickerProps, 'locale' | 'theme' | 'cancelText'>,
) {
  const { t } = useTranslation('components');
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const language = useLanguage();

  return (
    <DatePicker
      {...props}
      locale={language}
      theme={colorScheme}
      cancelText={t('cancel')}
    />
  );
}
