import { Textarea } from '@mantine/core';
import { zCostRow } from '../../../../api/generated/zod.gen';
import { useLengthError } from './useLengthError';

interface CellInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** The width below which the field wraps onto its own line. */
  flexBasis?: string;
}

export function CellInput({
  label,
  value,
  onChange,
  flexBasis = '12rem',
}: CellInputProps) {
  return (
    <Textarea
      label={label}
      autosize

      flex={`1 1 ${flexBasis}`}
      value={value}
      error={useLengthError(value, zCostRow.shape.description)}
      onChange={event => onChange(event.currentTarget.value)}
    />
  );
}
