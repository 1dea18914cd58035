import { formatLocalNumber } from '@damla/common/numbers';
import { useLanguage } from '@damla/common/useLanguage';
import { SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { OverviewHistory } from '../../api/generated';
import { ColumnChart } from '../../components/ColumnChart';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisation } from '../../session/useOrganisation';

interface Series {
  title: string;
  values: number[];
  formatTotal: (total: number) => string;
}

function useSeries({
  hours,
  applicationCounts,
  donations,
}: OverviewHistory): Series[] {
  const { t } = useTranslation('overview');
  const { formatHours, formatMoney, formatNumber } = useFormatters();
  const isBrand = useOrganisation().type === 'brand';
  const volunteeringSeries: Series[] = [
    { title: t('totals.hours'), values: hours, formatTotal: formatHours },
    {
      title: t('charts.applications'),
      values: applicationCounts,
      formatTotal: formatNumber,
    },
  ];
  const donationSeries: Series[] = donations.map(({ currency, amounts }) => ({
    title: t('charts.donations', { currency }),
    values: amounts.map(Number),
    formatTotal: total => formatMoney(total, currency),
  }));

  // Most brands publish no listing or event.
  return isBrand
    ? [
        ...donationSeries,
        ...volunteeringSeries.filter(({ values }) => values.some(Boolean)),
      ]
    : [...volunteeringSeries, ...donationSeries];
}

export function MonthlyCharts({ history }: { history: OverviewHistory }) {
  const { t } = useTranslation('overview');
  const language = useLanguage();
  const { formatCalendarDate } = useFormatters();
  const monthLabels = history.months.map(month =>
    formatCalendarDate(month, 'UTC', 'shortMonth'),
  );

  return (
    <SimpleGrid minColWidth="17rem" autoFlow="auto-fit" spacing="lg">
      {useSeries(history).map(({ title, values, formatTotal }) => (
        <SectionCard
          key={title}
          title={title}
          description={t('charts.total', {
            total: formatTotal(values.reduce((sum, value) => sum + value, 0)),
          })}
        >
          <ColumnChart
            label={title}
            points={values.map((value, index) => ({
              label: monthLabels[index],
              value,
            }))}
            formatValue={value =>
              formatLocalNumber(value, language, { notation: 'compact' })
            }
          />
        </SectionCard>
      ))}
    </SimpleGrid>
  );
}
