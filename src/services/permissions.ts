/** After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it, and returns the new status. */
  requestPermission(): Promise<PermissionStatus>;
}
