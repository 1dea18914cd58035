import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getAlertPreferencesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { useFormatters } from '../../i18n/useFormatters';
import { useNotificationPermission } from './useNotificationPermission';

/** Say whether blood alerts reach the user. Undefined until that is known. */
export function useAlertStatusLabel(): string | undefined {
  const { t } = useTranslation('inbox');
  const { formatCalendarDate } = useFormatters();
  const { bloodType } = useCurrentUser();
  const { data: preferences } = useQuery(getAlertPreferencesOptions());
  const { status } = useNotificationPermission();

  if (!preferences || !status) {
    return undefined;
  }
  const { scope, pausedUntil, isMailEnabled } = preferences;
  if (scope === 'off' || bloodType === 'unknown') {
    return t('status.off');
  }
  if (pausedUntil) {
    return t('status.paused', {
      date: formatCalendarDate(pausedUntil, undefined, 'dayMonth'),
    });
  }
  return t(status === 'granted' || isMailEnabled ? 'status.on' : 'status.off');
}
