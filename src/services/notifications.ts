import type { PermissionService } from './permissions';

export type NotificationsService = PermissionService;
