import { TextInput, type TextInputProps } from '@mantine/core';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

/** For a number, set `inputMode` and validate with `createNumberTextSchema`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output, TextInputProps>) {
  return <TextInput {...inputProps} {...useFieldProps(control, name)} />;
}
