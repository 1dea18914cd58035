import { TextInput } from '@mantine/core';
import { Clock } from 'lucide-react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';
import { normalizeTimeText } from './validation';

/** A 24-hour time as text. Validate it with `timeTextSchema`. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output, { label: string }>) {
  const fieldProps = useFieldProps(control, name);

  return (
    <TextInput
      {...fieldProps}
      label={label}
      leftSection={<Clock />}
      inputMode="numeric"
      autoComplete="off"
      onBlur={() => fieldProps.onChange(normalizeTimeText(fieldProps.value))}
    />
  );
}
