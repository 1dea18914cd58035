import type { RecapSummary } from '../../../api/generated';

export const PERIOD_KINDS = ['month', 'year'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** `period` is `2027-03` or `2027`. */
export function getPeriodKind(period: string): PeriodKind {
  return period.includes('-') ? 'month' : 'year';
}

export function getMonthStart(monthPeriod: string): string {
  return `${monthPeriod}-01`;
}

export function filterByKind(
  summaries: RecapSummary[],
  kind: PeriodKind,
): RecapSummary[] {
  return summaries.filter(summary => getPeriodKind(summary.period) === kind);
}

/** Return the newest period of `kind` in the year of `period`. */
export function convertPeriod(
  summaries: RecapSummary[],
  period: string,
  kind: PeriodKind,
): string | undefined {
  const [year] = period.split('-');
  return filterByKind(summaries, kind).find(summary =>
    summary.period.startsWith(year),
  )?.period;
}
