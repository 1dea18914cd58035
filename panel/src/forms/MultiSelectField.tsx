import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

export function MultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output, MultiSelectProps>) {
  return (
    <MultiSelect searchable {...inputProps} {...useFieldProps(control, name)} />
  );
}
