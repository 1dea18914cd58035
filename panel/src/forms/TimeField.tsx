import { TimePicker } from '@mantine/dates';
import { Clock } from 'lucide-react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, useFieldProps } from './useFieldProps';

/** The value is `HH:mm`, or empty. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output, { label: string }>) {
  const { t } = useTranslation('components');
  const { ref, ...fieldProps } = useFieldProps(control, name);

  return (
    <TimePicker
      label={label}
      leftSection={<Clock />}
      hoursRef={ref}
      hoursInputLabel={t('time.hours', { label })}
      minutesInputLabel={t('time.minutes', { label })}
      {...fieldProps}
    />
  );
}
