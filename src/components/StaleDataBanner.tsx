import type { QueryState } from '@damla/common/api/queryState';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useIsOnline } from '@damla/common/api/useIsOnline';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from './NoticeBanner';
import { OfflineBanner } from './OfflineBanner';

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
