import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useTranslation } from 'react-i18next';
import { listBlockedUsersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useOpenTab } from '../../components/useOpenTab';
import { BlockedUserRow } from './components/BlockedUserRow';
import { ShieldIllustration } from './components/ShieldIllustration';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');
  const openTab = useOpenTab();
  const blockedUsersQuery = usePaginatedQuery(
    listBlockedUsersInfiniteOptions(),
  );

  return (
    <ScreenLayout title={t('blocked.title')}>
      <PaginatedList
        query={blockedUsersQuery}
        getItemKey={user => user.userId}
        // The key stops a recycled row from inheriting another user's pending mutation.
        renderItem={user => <BlockedUserRow key={user.userId} user={user} />}
        emptyState={
          <EmptyState
            illustration={<ShieldIllustration />}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{
              label: t('blocked.emptyAction'),
              onPress: () => openTab('Blood'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
