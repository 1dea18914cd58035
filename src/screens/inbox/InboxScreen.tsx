import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { listNotificationsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useRefetchOnBloodAlert } from '../../components/notifications/useRefetchOnBloodAlert';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../routes';
import { InboxIllustration } from './components/InboxIllustration';
import { NotificationRow } from './components/NotificationRow';
import { useNewItemIds } from './hooks/useNewItemIds';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('inbox');
  const inboxQuery = usePaginatedQuery(listNotificationsInfiniteOptions());
  useRefetchOnBloodAlert(inboxQuery);
  const newItemIds = useNewItemIds(inboxQuery.items);
  const openPreferences = () => navigation.navigate('AlertPreferences');

  return (
    <ScreenLayout
      title={t('title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('preferences.title')}
          onPress={openPreferences}
        />
      }
    >
      <PaginatedList
        query={inboxQuery}
        renderItem={item => (
          <NotificationRow
            notification={item}
            isNew={newItemIds.has(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<InboxIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openPreferences }}
          />
        }
      />
    </ScreenLayout>
  );
}
