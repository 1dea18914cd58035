import type { i18n as I18n, TFunction } from 'i18next';
import { isolateText } from './bidi';
import type { Formatters } from './formatters';
import type { BadgeCode, BloodType, NotificationResponse } from './generated';

export interface NotificationText {
  title: string;
  body: string;
}

/** Translate the `code` or `count` of the types that display one. */
function describeValues(
  { itemType, code, count, bloodAlert }: NotificationResponse,
  t: TFunction<'common'>,
  formatters: Formatters,
): string | null {
  if (bloodAlert && count) {
    const { neededBy, timeZone } = bloodAlert;
    const deadline = formatters.formatDateTime(neededBy, timeZone);
    return t('notifications.unitsBy', { count, deadline });
  }
  if (itemType === 'blood_request' && code) {
    return t('notifications.bloodType', {
      bloodType: formatters.formatBloodType(code as BloodType),
    });
  }
  if (itemType === 'badge' && code) {
    return t(`badges.${code as BadgeCode}.name`, { defaultValue: '' });
  }
  if (itemType === 'grant' && count) {
    return t('notifications.daysLeft', { count });
  }
  return null;
}

/**
 * Return the sentence for the notification's type, and a body that names its
 * item. A newer server can send a type or badge that this release does not know.
 */
export function describeNotification(
  notification: NotificationResponse,
  i18n: I18n,
  formatters: Formatters,
): NotificationText {
  const t = i18n.getFixedT(null, 'common');
  const { type, title, organisationName, body, code, bloodAlert } =
    notification;
  const lines = [
    title && isolateText(title),
    organisationName && isolateText(organisationName),
    describeValues(notification, t, formatters),
    body,
  ];

  return {
    title: t(`notifications.titles.${type}`, {
      bloodType: bloodAlert && formatters.formatBloodType(code as BloodType),
      // An alert that an earlier release cached has no `localizedCityNames`.
      city:
        bloodAlert?.localizedCityNames?.[i18n.language] ?? bloodAlert?.cityName,
      defaultValue: t('notifications.unknownTitle'),
    }),
    body: lines.filter(Boolean).join('\n'),
  };
}
