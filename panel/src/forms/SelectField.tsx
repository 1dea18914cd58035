import { Select, type SelectProps } from '@mantine/core';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output, SelectProps>) {
  return (
    <Select
      allowDeselect={false}
      {...inputProps}
      {...useFieldProps(control, name)}
    />
  );
}
