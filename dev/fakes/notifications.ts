import { createStore } from 'zustand/vanilla';
import type {
  DeviceNotification,
  NotificationsService,
} from '../../src/services';
import type { Fake } from './fake';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from './permissions';

interface NotificationsState extends PermissionState {
  /** The notification centre, oldest first. */
  displayed: DeviceNotification[];
  /** The `data` of the notification whose press launches the app. */
  launchData: DeviceNotification['data'] | null;
}

interface FakeNotificationsService extends NotificationsService {
  /** Simulates the user pressing a displayed notification. */
  press(notification: DeviceNotification): void;
}

export function createFakeNotifications(): Fake<
  FakeNotificationsService,
  NotificationsState
> {
  const listeners = new Set<(data: unknown) => void>();
  const store = createStore<NotificationsState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    displayed: [],
    launchData: null,
  }));
  const getDisplayedExcept = (id: string) =>
    store.getState().displayed.filter(notification => notification.id !== id);

  return {
    store,
    ...createFakePermission(store),
    async display(notification) {
      if (store.getState().permissionStatus === 'granted') {
        store.setState({
          displayed: [...getDisplayedExcept(notification.id), notification],
        });
      }
    },
    isDisplayed: async id =>
      store.getState().displayed.some(notification => notification.id === id),
    cancel: async id => store.setState({ displayed: getDisplayedExcept(id) }),
    cancelAll: async () => store.setState({ displayed: [] }),
    subscribeToPresses(listener) {
      const { launchData } = store.getState();
      if (launchData) {
        store.setState({ launchData: null });
        listener(launchData);
      }
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    press({ id, data }) {
      store.setState({ displayed: getDisplayedExcept(id) });
      listeners.forEach(listener => listener(data));
    },
  };
}
