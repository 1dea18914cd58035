import type { Locator } from '@playwright/test';
import type { Account } from './api';
import type { Phone } from './phone';

/** Sign in on a phone that allows notifications. */
export async function launchWithNotifications(
  phone: Phone,
  account: Account,
): Promise<void> {
  await phone.launch();
  await phone.setFakeState('notifications', { permissionStatus: 'granted' });
  await phone.launchAs(account);
}

export function getNotificationBanner(phone: Phone): Locator {
  return phone.page.getByTestId('notification-banner');
}

/** Return the bodies of all displayed notifications, as one text. */
export async function getDisplayedText(phone: Phone): Promise<string> {
  const { displayed } = await phone.getFakeState('notifications');
  return displayed.map(notification => notification.body).join('\n');
}
