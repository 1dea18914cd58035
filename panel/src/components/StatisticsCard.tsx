import { Paper, Skeleton, Text } from '@mantine/core';
import { useFormatters } from '../i18n/useFormatters';
import classes from './StatisticsCard.module.css';

export interface Statistic {
  label: string;
  /** A number is formatted for the language; undefined displays a skeleton. */
  value: number | string | undefined;
}

export function StatisticsCard({ statistics }: { statistics: Statistic[] }) {
  const { formatNumber } = useFormatters();

  return (
    <Paper component="dl" withBorder className={classes.card}>
      {statistics.map(({ label, value }) => (
        <div key={label} className={classes.statistic}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="dd" c="brand" fz={22} fw={600} lh={1.36}>
            {typeof value === 'number'
              ? formatNumber(value)
              : (value ?? <Skeleton w={56} h={22} my={4} />)}
          </Text>
        </div>
      ))}
    </Paper>
  );
}
