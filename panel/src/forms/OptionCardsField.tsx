import { Group, Radio, SimpleGrid } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { FieldValues } from 'react-hook-form';
import { InfoRow } from '../components/InfoRow';
import classes from './OptionCardsField.module.css';
import { type FieldProps, useFieldProps } from './useFieldProps';

interface OptionCardsProps {
  label: string;
  options: {
    value: string;
    icon: LucideIcon;
    title: string;
    caption: string;
  }[];
}

/** A radio group whose options each need a sentence of explanation. */
export function OptionCardsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FieldProps<Values, Output, OptionCardsProps>) {
  return (
    <Radio.Group label={label} {...useFieldProps(control, name)}>
      <SimpleGrid spacing="xs">
        {options.map(({ value, ...rowProps }) => (
          <Radio.Card
            key={value}
            value={value}
            radius="lg"
            p="sm"
            className={classes.card}
          >
            <Group justify="space-between" wrap="nowrap">
              <InfoRow {...rowProps} />
              <Radio.Indicator />
            </Group>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
