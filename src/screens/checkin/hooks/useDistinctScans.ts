import { useRef } from 'react';

/** A code counts as a new scan after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2_000;

/** Reduce the camera's stream of frames to one `onScan` call for each code that is presented. */
export function useDistinctScans(
  onScan: (value: string) => void,
): (value: string) => void {
  const previousFrame = useRef({ value: '', time: 0 });

  return value => {
    const { value: previousValue, time: previousTime } = previousFrame.current;
    const time = Date.now();
    previousFrame.current = { value, time };
    if (value !== previousValue || time - previousTime > RESCAN_DELAY_MS) {
      onScan(value);
    }
  };
}
