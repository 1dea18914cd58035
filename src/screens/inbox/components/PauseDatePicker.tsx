import { useLanguage } from '@damla/common/useLanguage';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { type DatePickerProps, useServices } from '../../../services';
import { useTheme } from '../../../theme/useTheme';

const MAX_PAUSE_DAYS = 365;

export function PauseDatePicker(
  props: Pick<DatePickerProps, 'open' | 'date' | 'onConfirm' | 'onCancel'>,
) {
  const { t } = useTranslation(['inbox', 'components']);
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const language = useLanguage();

  return (
    <DatePicker
      {...props}
      mode="date"
      minimumDate={moment().add(1, 'day').startOf('day').toDate()}
      maximumDate={moment().add(MAX_PAUSE_DAYS, 'days').startOf('day').toDate()}
      locale={language}
      theme={colorScheme}
      title={t('pause.pickerTitle')}
      confirmText={t('pause.save')}
      cancelText={t('components:cancel')}
    />
  );
}
