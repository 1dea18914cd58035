import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryConnection } from '../api/useRetryConnection';
import { EmptyState } from './EmptyState';
import { OfflineIllustration } from './illustrations/OfflineIllustration';

/** For a query that has no cached data while the app is offline. */
export function OfflineState() {
  const { t } = useTranslation('components');
  const retryConnection = useRetryConnection();
  const [isRetrying, startRetry] = useTransition();

  return (
    <EmptyState
      illustration={<OfflineIllustration />}
      title={t('offline.title')}
      message={t('offline.noCache')}
      action={{
        label: t('retry'),
        isLoading: isRetrying,
        onPress: () => startRetry(retryConnection),
      }}
    />
  );
}
