import { useIsOnline } from '@damla/common/api/useIsOnline';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import moment from 'moment';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryConnection } from '../api/useRetryConnection';
import { useFormatters } from '../i18n/useFormatters';
import { NoticeBanner } from './NoticeBanner';

interface OfflineBannerProps {
  /** When the cached data was fetched, in epoch milliseconds. */
  updatedAt?: number;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  const { t } = useTranslation('components');
  const { formatTimeOfDay, formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const retryConnection = useRetryConnection();
  const [isRetrying, startRetry] = useTransition();
  if (isOnline) {
    return null;
  }

  const formatUpdateTime = moment().isSame(updatedAt, 'day')
    ? formatTimeOfDay
    : formatDateTime;
  return (
    <NoticeBanner
      tone="inverse"
      icon={WifiOff}
      title={t('offline.title')}
      message={
        updatedAt
          ? t('offline.savedAt', { time: formatUpdateTime(updatedAt) })
          : undefined
      }
      action={{
        label: t('retry'),
        isLoading: isRetrying,
        onPress: () => startRetry(retryConnection),
      }}
    />
  );
}
