import { useFormatters } from '../i18n/useFormatters';
import { BarChart } from './BarChart';

interface MonthlyChartProps {
  /** What the values measure. */
  label: string;
  /** `YYYY-MM-DD`, in chronological order. */
  months: string[];
  values: number[];
}

export function MonthlyChart({ label, months, values }: MonthlyChartProps) {
  const { formatCalendarDate } = useFormatters();
  const bars = months.map((month, index) => ({
    label: formatCalendarDate(month, 'UTC', 'shortMonth'),
    value: values[index],
  }));

  return <BarChart label={label} bars={bars} />;
}
