export const DAYS_PER_WEEK = 7;

/** Return 0 for Monday to 6 for Sunday. `date` is `YYYY-MM-DD`. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}
