import { Group, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import classes from './FilterChips.module.css';

interface FilterChipsProps<Value> {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const { t } = useTranslation('components');
  const { formatNumber } = useFormatters();

  return (
    <Group
      role="group"
      aria-label={t('filter')}
      gap="xs"
      className={classes.chips}
    >
      {options.map(option => (
        <UnstyledButton
          key={option.value}
          className={classes.chip}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.count !== undefined && ` ${formatNumber(option.count)}`}
        </UnstyledButton>
      ))}
    </Group>
  );
}
