import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import type {
  KeyValueStorage,
  NotificationsService,
  PermissionService,
  PermissionStatus,
} from '../services';
import { trackPermissionDenial } from './permissions';

function parsePermissionStatus(
  settings: NotificationSettings,
): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
  }
}

const systemPermission: PermissionService = {
  getPermissionStatus: async () =>
    parsePermissionStatus(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    parsePermissionStatus(await notifee.requestPermission()),
};

export function createNotifications(
  storage: KeyValueStorage,
): NotificationsService {
  return trackPermissionDenial(
    systemPermission,
    storage,
    'permission.notifications',
  );
}
