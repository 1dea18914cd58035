export const ROTATION_INTERVAL_MS = 1_000;
/** Five minutes of codes, so that a short outage does not interrupt the display. */
export const REFILL_THRESHOLD = 300;
export const REFILL_RETRY_DELAY_MS = 5_000;

export interface RotationState {
  /** Null until the first batch arrives, and after the last prefetched code. */
  payload: string | null;
  /** The failure of the latest refill, or null. */
  error: unknown;
}

interface RotationOptions {
  fetchPayloads(): Promise<string[]>;
  onChange(state: RotationState): void;
}

/** Report a new single-use payload every second. Returns the function that stops. */
export function startCodeRotation({
  fetchPayloads,
  onChange,
}: RotationOptions): () => void {
  const payloads: string[] = [];
  let error: unknown = null;
  let nextRefillTime = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function refillPayloads(): Promise<void> {
    nextRefillTime = Infinity;
    try {
      payloads.push(...(await fetchPayloads()));
      error = null;
    } catch (refillError) {
      error = refillError;
    }
    nextRefillTime = Date.now() + REFILL_RETRY_DELAY_MS;
  }

  function showNextPayload(): void {
    if (isStopped) {
      return;
    }
    onChange({ payload: payloads.shift() ?? null, error });
    timeout = setTimeout(showNextPayload, ROTATION_INTERVAL_MS);
    if (payloads.length < REFILL_THRESHOLD && Date.now() >= nextRefillTime) {
      refillPayloads();
    }
  }

  refillPayloads().then(showNextPayload);

  return () => {
    isStopped = true;
    clearTimeout(timeout);
  };
}
