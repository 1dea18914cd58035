import { noop } from '@tanstack/react-query';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';
import { flushCheckinQueues } from './checkin/flushCheckinQueues';
import { refreshSurfaces } from './surfaces/refreshSurfaces';

/** The work of one background fetch. Each step does nothing while no user is signed in. */
export async function runBackgroundSync(runtime: AppRuntime): Promise<void> {
  await Promise.all([
    runtime.notificationDelivery.catchUp(),
    flushCheckinQueues(runtime),
    refreshSurfaces(runtime),
  ]);
}

export function scheduleBackgroundSync(runtime: AppRuntime): Cleanup {
  runtime.services.backgroundWork.schedulePeriodicTask(() =>
    runBackgroundSync(runtime),
  );
  return noop;
}
