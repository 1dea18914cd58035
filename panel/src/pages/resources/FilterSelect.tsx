import { Select } from '@mantine/core';

interface FilterSelectProps<Value> {
  /** The accessible name. */
  label: string;
  /** The option without a `value` is the default. */
  options: { value?: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>) {
  const maxLabelLength = Math.max(
    ...options.map(option => option.label.length),
  );

  return (
    <Select
      aria-label={label}
      w={{ base: '100%', xs: `calc(${maxLabelLength}ch + 3.5rem)` }}
      allowDeselect={false}
      data={options.map(option => ({
        label: option.label,
        value: String(option.value),
      }))}
      value={String(value)}
      onChange={key =>
        onChange(options.find(option => String(option.value) === key)?.value)
      }
    />
  );
}
