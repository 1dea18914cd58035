import type { PermissionService } from './permissions';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationService extends PermissionService {
  /** Approximate position, or null without the permission or a fix. Never prompts. */
  getCurrentPosition(): Promise<Coordinates | null>;
}
