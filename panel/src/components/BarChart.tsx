import { formatLocalNumber } from '@damla/common/numbers';
import { useLanguage } from '@damla/common/useLanguage';
import classes from './BarChart.module.css';

interface BarChartProps {
  /** What the values measure. */
  label: string;
  /** In chronological order. */
  bars: { label: string; value: number }[];
  height?: number;
}

/** One series over time, with the latest bar emphasised. Screen readers read it as a list. */
export function BarChart({ label, bars, height = 156 }: BarChartProps) {
  const language = useLanguage();
  const maxValue = Math.max(...bars.map(bar => bar.value)) || 1;

  return (
    <ul aria-label={label} className={classes.chart}>
      {bars.map((bar, index) => (
        <li key={index} className={classes.column}>
          <span className={classes.label}>{bar.label}</span>
          <div className={classes.track} style={{ height }}>
            {formatLocalNumber(bar.value, language, { notation: 'compact' })}
            <div
              className={classes.bar}
              style={{ height: `${(100 * bar.value) / maxValue}%` }}
            />
          </div>
        </li>
      ))}
    </ul>
  );
}
