import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Count down from mount. Each tick reads the clock, since timers pause in the background. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(() => Date.now());
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.round((currentTime - startTime) / 1000);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(
        () => setCurrentTime(Date.now()),
        TICK_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }
  }, [isRunning]);

  function restartCountdown() {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }

  return { remainingSeconds, restartCountdown };
}
