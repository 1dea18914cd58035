import { invalidateTags } from '@damla/common/api/invalidation';
import type { AppRuntime } from '../../runtime';

/** Refetch what the widgets and countdowns display, and wait until the system has it. */
export async function refreshSurfaces({
  countdowns,
  queryClient,
  widgetSync,
}: AppRuntime): Promise<void> {
  await invalidateTags(queryClient, ['registrations', 'blood']);
  await Promise.all([widgetSync.publish(), countdowns.syncAll()]);
}
