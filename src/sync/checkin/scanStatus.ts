/** A scan without a response within this time is queued. */
export const RESPONSE_TIMEOUT_MS = 3_000;

const CORRECTION_PERIOD_MS = 7 * 24 * 3_600_000;

/** `already_checked_in` counts, since an earlier upload may have succeeded without an answer. */
export function isCheckedIn({ status }: { status?: string }): boolean {
  return status === 'checked_in' || status === 'already_checked_in';
}

/** Whether the server has stopped accepting staff scans and confirmations for `event`. */
export function isCorrectionPeriodOver(
  event: { endAt: string },
  now = Date.now(),
): boolean {
  return now > Date.parse(event.endAt) + CORRECTION_PERIOD_MS;
}
