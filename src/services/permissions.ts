/** After `denied` the system may not prompt again, so offer the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it, and returns the new status. */
  requestPermission(): Promise<PermissionStatus>;
}
