import { useEffect, useState } from 'react';
import type { DeviceNotification } from '../../src/services';
import type { PreviewHandle } from './previewHandle';
import './notificationBanner.css';

/** The system's banner for the notification that the app displayed last. */
export function NotificationBanner({ fakes }: Pick<PreviewHandle, 'fakes'>) {
  const { store, press } = fakes.notifications;
  const [notification, setNotification] = useState<DeviceNotification>();

  useEffect(
    () =>
      store.subscribe(({ displayed }, previous) => {
        if (displayed !== previous.displayed) {
          setNotification(
            displayed.find(item => !previous.displayed.includes(item)),
          );
        }
      }),
    [store],
  );

  return (
    notification && (
      <button
        key={notification.id + notification.title}
        type="button"
        className="notification-banner"
        data-testid="notification-banner"
        onClick={() => press(notification)}
        onAnimationEnd={() => setNotification(undefined)}
      >
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
      </button>
    )
  );
}
