import { useTranslation } from 'react-i18next';
import type { OverviewHistory } from '../../api/generated';
import { CardRow } from '../../components/CardRow';
import { MonthlyChart } from '../../components/MonthlyChart';
import { NoFiguresCard } from '../../components/NoFiguresCard';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisation } from '../../session/useOrganisation';

interface Series {
  title: string;
  values: number[];
  formatTotal: (total: number) => string;
}

/** Omits each series that is zero in every month. */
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

  const series = isBrand
    ? [...donationSeries, ...volunteeringSeries]
    : [...volunteeringSeries, ...donationSeries];
  return series.filter(({ values }) => values.some(Boolean));
}

export function HistoryCharts({ history }: { history: OverviewHistory }) {
  const { t } = useTranslation('overview');
  const series = useSeries(history);
  if (series.length === 0) {
    return <NoFiguresCard />;
  }

  return (
    <CardRow>
      {series.map(({ title, values, formatTotal }) => (
        <SectionCard
          key={title}
          title={title}
          description={t('charts.total', {
            total: formatTotal(values.reduce((sum, value) => sum + value, 0)),
          })}
        >
          <MonthlyChart label={title} months={history.months} values={values} />
        </SectionCard>
      ))}
    </CardRow>
  );
}
