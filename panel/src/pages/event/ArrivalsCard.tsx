import { countArrivals } from '@damla/common/checkin/arrivals';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../api/generated';
import { BarChart } from '../../components/BarChart';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../i18n/useFormatters';

export function ArrivalsCard({
  attendees,
  timeZone,
}: {
  attendees: CheckinAttendee[];
  timeZone: string;
}) {
  const { t } = useTranslation('eventDay');
  const { formatTimeOfDay } = useFormatters();
  const intervals = useMemo(() => countArrivals(attendees), [attendees]);

  if (intervals.length === 0) {
    return (
      <SectionCard
        title={t('arrivals.title')}
        description={t('arrivals.empty')}
      />
    );
  }

  const bars = intervals.map(({ startTime, count }) => ({
    label: formatTimeOfDay(startTime, timeZone),
    value: count,
  }));

  return (
    <SectionCard title={t('arrivals.title')}>
      <BarChart label={t('arrivals.title')} bars={bars} height={112} />
    </SectionCard>
  );
}
