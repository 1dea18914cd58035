import '@mantine/charts/styles.layer.css';
import { BarChart } from '@mantine/charts';
import { useDirection, VisuallyHidden } from '@mantine/core';
import { useFormatters } from '../i18n/useFormatters';

const LATEST_BAR_COLOR = 'var(--artwork-violet)';
const EARLIER_BAR_COLOR = 'var(--damla-chartMuted)';

interface ColumnChartProps {
  /** What the values measure. */
  label: string;
  /** In chronological order. */
  points: { label: string; value: number }[];
  formatValue?: (value: number) => string;
  height?: number;
  hasValueLabels?: boolean;
}

/** One series over time, with the latest bar emphasised. Screen readers get the values as a list. */
export function ColumnChart({
  label,
  points,
  formatValue,
  height = 180,
  hasValueLabels = true,
}: ColumnChartProps) {
  const { formatNumber } = useFormatters();
  const { dir } = useDirection();
  const formatPoint = (value: number) => (formatValue ?? formatNumber)(value);
  const data = points.map((point, index) => ({
    ...point,
    color: index === points.length - 1 ? LATEST_BAR_COLOR : EARLIER_BAR_COLOR,
  }));

  return (
    <div>
      <BarChart
        aria-hidden
        accessibilityLayer={false}
        dir="ltr"
        h={height}
        data={data}
        dataKey="label"
        series={[{ name: 'value', label, color: LATEST_BAR_COLOR }]}
        valueFormatter={formatPoint}
        withBarValueLabel={hasValueLabels}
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
          <li key={index}>{`${point.label}: ${formatPoint(point.value)}`}</li>
        ))}
      </VisuallyHidden>
    </div>
  );
}
