import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../api/useErrorMessage';
import { useIsOnline } from '../api/useIsOnline';
import { NoticeBanner } from './NoticeBanner';
import { OfflineBanner } from './OfflineBanner';
import type { QueryState } from './queryState';

/** Explains cached data: the app is offline, or the last refetch failed. */
export function StaleDataBanner({ query }: { query: QueryState }) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  }
  if (!query.isRefetchError) {
    return null;
  }
  return (
    <NoticeBanner
      tone="warning"
      title={t('error.refreshFailed')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('retry'),
        isLoading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
