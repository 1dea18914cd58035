import { countArrivals } from '@damla/common/checkin/arrivals';
import { Box, Group, Text, Tooltip } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../api/generated';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../i18n/useFormatters';
import classes from './ArrivalsCard.module.css';

/** Drawn without `MonthlyChart`, whose library would double the code that this page loads. */
export function ArrivalsCard({
  attendees,
  timeZone,
}: {
  attendees: CheckinAttendee[];
  timeZone: string;
}) {
  const { t } = useTranslation('eventDay');
  const { formatNumber, formatTimeOfDay, formatTimeRange } = useFormatters();
  const intervals = useMemo(() => countArrivals(attendees), [attendees]);

  if (intervals.length === 0) {
    return (
      <SectionCard
        title={t('arrivals.title')}
        description={t('arrivals.empty')}
      />
    );
  }

  const maxCount = Math.max(...intervals.map(({ count }) => count));
  const lastEndTime = intervals[intervals.length - 1].endTime;
  return (
    <SectionCard title={t('arrivals.title')}>
      <div>
        <div className={classes.bars}>
          {intervals.map(({ startTime, endTime, count }) => {
            const label = t('arrivals.interval', {
              timeRange: formatTimeRange(startTime, endTime, timeZone),
              arrivalCount: formatNumber(count),
            });
            return (
              <Tooltip key={startTime} label={label}>
                <Box
                  role="img"
                  aria-label={label}
                  h={`${(100 * count) / maxCount}%`}
                />
              </Tooltip>
            );
          })}
        </div>
        <Group aria-hidden justify="space-between" mt="xs" c="dimmed">
          <Text size="xs">
            {formatTimeOfDay(intervals[0].startTime, timeZone)}
          </Text>
          <Text size="xs">
            {lastEndTime > Date.now()
              ? t('arrivals.now')
              : formatTimeOfDay(lastEndTime, timeZone)}
          </Text>
        </Group>
      </div>
    </SectionCard>
  );
}
