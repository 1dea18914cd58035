import { useSyncExternalStore } from 'react';
import type {
  BloodRequestStatus,
  BloodRequestSummary,
} from '../../api/generated';
import { getCurrentStatus } from './deadline';

const CHECK_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders the caller when the deadline passes, but not on each tick. */
export function useCurrentStatus(
  request: BloodRequestSummary,
): BloodRequestStatus {
  return useSyncExternalStore(subscribeToClock, () =>
    getCurrentStatus(request, Date.now()),
  );
}
