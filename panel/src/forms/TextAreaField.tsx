import { Textarea, type TextareaProps } from '@mantine/core';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

export function TextAreaField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output, TextareaProps>) {
  return (
    <Textarea
      autosize
      minRows={4}
      maxRows={16}
      {...inputProps}
      {...useFieldProps(control, name)}
    />
  );
}
