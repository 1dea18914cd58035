import '@mantine/charts/styles.layer.css';
import { formatLocalNumber } from '@damla/common/numbers';
import { useLanguage } from '@damla/common/useLanguage';
import { BarChart } from '@mantine/charts';
import { useDirection, VisuallyHidden } from '@mantine/core';
import { useFormatters } from '../i18n/useFormatters';

const LATEST_BAR_COLOR = 'var(--artwork-violet)';
const EARLIER_BAR_COLOR = 'var(--damla-chartMuted)';

interface MonthlyChartProps {
  /** What the values measure. */
  label: string;
  /** `YYYY-MM-DD`, in chronological order. */
  months: string[];
  values: number[];
}

/** One series over time, with the latest bar emphasised. Screen readers get the values as a list. */
export function MonthlyChart({ label, months, values }: MonthlyChartProps) {
  const language = useLanguage();
  const { formatCalendarDate } = useFormatters();
  const { dir } = useDirection();
  const formatValue = (value: number) =>
    formatLocalNumber(value, language, { notation: 'compact' });
  const points = months.map((month, index) => ({
    label: formatCalendarDate(month, 'UTC', 'shortMonth'),
    value: values[index],
    color: index === months.length - 1 ? LATEST_BAR_COLOR : EARLIER_BAR_COLOR,
  }));

  return (
    <div>
      <BarChart
        aria-hidden
        accessibilityLayer={false}
        dir="ltr"
        h={180}
        data={points}
        dataKey="label"
        series={[{ name: 'value', label, color: LATEST_BAR_COLOR }]}
        valueFormatter={formatValue}
        withBarValueLabel
        withYAxis={false}
        gridAxis="none"
        tickLine="none"
        maxBarWidth={48}
        barProps={{ radius: [6, 6, 2, 2], minPointSize: 3 }}
        barChartProps={{ margin: { top: 24 } }}
        xAxisProps={{ reversed: dir === 'rtl' }}
      />
      <VisuallyHidden component="ul" aria-label={label}>
        {points.map((point, index) => (
          <li key={index}>{`${point.label}: ${formatValue(point.value)}`}</li>
        ))}
      </VisuallyHidden>
    </div>
  );
}
