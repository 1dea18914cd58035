import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 15_000;

/** Return the time in epoch milliseconds, and re-render every `intervalMs`. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
