import { describeNotification } from '@damla/common/notificationText';
import type { NotificationResponse } from '../../api/generated';
import { createAppFormatters } from '../../i18n/createAppFormatters';
import type { AppRuntime } from '../../runtime';
import type { DeviceNotification, NotificationChannel } from '../../services';
import type { ItemReference } from '../parseLink';
import type { DisplayHistory } from './displayHistory';
import { getNotificationTarget } from './notificationTarget';

const COLLAPSED_NOTIFICATION_ID = 'other-cities';

function selectChannel(
  { auth }: AppRuntime,
  { itemType, bloodAlert }: NotificationResponse,
): NotificationChannel {
  const ownCity = auth.store.getState().session?.user.city;
  if (bloodAlert && bloodAlert.city !== ownCity) {
    return 'otherCities';
  }
  return itemType === 'blood_request' ? 'urgent' : 'updates';
}

function getInboxTarget(notificationId: string): ItemReference {
  return { type: 'notification', id: notificationId };
}

/** The changes of one blood request share an id, so that each replaces the previous one. */
function getDeviceNotificationId({
  id,
  type,
  itemId,
}: NotificationResponse): string {
  return type === 'blood_request_changed' ? `${type}-${itemId}` : id;
}

function buildDeviceNotification(
  runtime: AppRuntime,
  notification: NotificationResponse,
): DeviceNotification {
  const { i18n, services } = runtime;
  const formatters = createAppFormatters(i18n, services);
  const channel = selectChannel(runtime, notification);

  return {
    ...describeNotification(notification, i18n, formatters),
    id: getDeviceNotificationId(notification),
    channel,
    channelName: i18n.t(`inbox:channels.${channel}`),
    data:
      getNotificationTarget(notification) ?? getInboxTarget(notification.id),
  };
}

/** One call keeps its own text and target. Several become a count that opens the inbox. */
function collapseCalls(
  { i18n }: AppRuntime,
  latestCall: DeviceNotification,
  count: number,
): DeviceNotification {
  const summary = {
    title: i18n.t('inbox:otherCityCalls', { count }),
    body: latestCall.title,
    data: getInboxTarget(latestCall.id),
  };
  return {
    ...latestCall,
    ...(count > 1 && summary),
    id: COLLAPSED_NOTIFICATION_ID,
  };
}

/** Display `notification` on the device, and record a collapsed call in `history`. */
export async function displayNotification(
  runtime: AppRuntime,
  notification: NotificationResponse,
  history: DisplayHistory,
): Promise<void> {
  const { notifications } = runtime.services;
  let content = buildDeviceNotification(runtime, notification);
  if (content.channel === 'otherCities') {
    const hasEarlierCalls = await notifications.isDisplayed(
      COLLAPSED_NOTIFICATION_ID,
    );
    history.collapsedCount = hasEarlierCalls ? history.collapsedCount + 1 : 1;
    history.collapsedRequestId = notification.itemId;
    content = collapseCalls(runtime, content, history.collapsedCount);
  } else if (
    history.collapsedCount === 1 &&
    history.collapsedRequestId === notification.itemId
  ) {
    // Its only call has moved, changed or closed, so the collapsed notification is outdated.
    await notifications.cancel(COLLAPSED_NOTIFICATION_ID);
  }
  await notifications.display(content);
}
