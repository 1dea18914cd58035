import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { ThemedDatePicker } from '../../../components/pickers/ThemedDatePicker';
import { type DatePickerProps } from '../../../services';

const MAX_PAUSE_DAYS = 365;

export function PauseDatePicker(
  props: Pick<DatePickerProps, 'open' | 'date' | 'onConfirm' | 'onCancel'>,
) {
  const { t } = useTranslation('inbox');

  return (
    <ThemedDatePicker
      {...props}
      mode="date"
      minimumDate={moment().add(1, 'day').startOf('day').toDate()}
      maximumDate={moment().add(MAX_PAUSE_DAYS, 'days').startOf('day').toDate()}
      title={t('pause.pickerTitle')}
      confirmText={t('pause.save')}
    />
  );
}
