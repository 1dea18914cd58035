import type { DatePickerInputProps } from '@mantine/dates';
import type { FieldValues } from 'react-hook-form';
import { CalendarInput } from './CalendarInput';
import { type FieldProps, useFieldProps } from './useFieldProps';

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output, DatePickerInputProps>) {
  return <CalendarInput {...inputProps} {...useFieldProps(control, name)} />;
}
