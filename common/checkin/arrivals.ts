import type { CheckinAttendee } from '../generated';

const MINUTE_MS = 60_000;
const INTERVAL_STEP_MS = 5 * MINUTE_MS;

export const ARRIVAL_INTERVAL_COUNT = 10;

export interface ArrivalInterval {
  /** Epoch milliseconds; `endTime` is exclusive. */
  startTime: number;
  endTime: number;
  count: number;
}

/** Count check-ins in equal intervals that span them all. Empty until the first one. */
export function countArrivals(
  attendees: readonly CheckinAttendee[],
): ArrivalInterval[] {
  const times = attendees.flatMap(({ checkedInAt }) =>
    checkedInAt ? Date.parse(checkedInAt) : [],
  );
  if (times.length === 0) {
    return [];
  }

  const lastEndTime = roundUpToStep(Math.max(...times) + 1);
  const intervalMs = roundUpToStep(
    (lastEndTime - Math.min(...times)) / ARRIVAL_INTERVAL_COUNT,
  );
  return Array.from({ length: ARRIVAL_INTERVAL_COUNT }, (_, index) => {
    const startTime =
      lastEndTime - (ARRIVAL_INTERVAL_COUNT - index) * intervalMs;
    const endTime = startTime + intervalMs;
    const count = times.filter(
      time => time >= startTime && time < endTime,
    ).length;
    return { startTime, endTime, count };
  });
}

function roundUpToStep(milliseconds: number): number {
  return Math.ceil(milliseconds / INTERVAL_STEP_MS) * INTERVAL_STEP_MS;
}
