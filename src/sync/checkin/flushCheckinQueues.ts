import type { AppRuntime } from '../../runtime';

export function countUnsentScans({
  scanQueue,
  ticketScans,
}: AppRuntime): number {
  return [
    ...scanQueue.store.getState().items,
    ...ticketScans.store.getState().items,
  ].filter(scan => scan.status === 'pending').length;
}

/** Upload unsent scans from a background task. Never rejects. */
export async function flushCheckinQueues(runtime: AppRuntime): Promise<void> {
  if (countUnsentScans(runtime) > 0) {
    // Timers do not run while the app is suspended, so its online state may be outdated.
    await runtime.connectivity.checkServer();
    await Promise.all([runtime.scanQueue.flush(), runtime.ticketScans.flush()]);
  }
}
