const INITIAL_DELAY_MS = 1_000;

/** Exponential delay for the zero-based `attempt`, with jitter so that phones do not retry in step. */
export function getBackoffDelay(attempt: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attempt, maxDelayMs);
  return (delayMs * (1 + Math.random())) / 2;
}
