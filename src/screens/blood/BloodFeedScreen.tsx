import { isolateText } from '@damla/common/bidi';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { IconButton } from '../../components/IconButton';
import { NotificationsDeniedBanner } from '../../components/notifications/NotificationsDeniedBanner';
import { PaginatedList } from '../../components/PaginatedList';
import { TabHeader } from '../../components/TabHeader';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { DonorCard } from './components/DonorCard';
import { renderFeedRow } from './components/renderFeedRow';
import { HospitalIllustration } from './components/HospitalIllustration';
import { RequestSkeleton } from './components/RequestSkeleton';
import { useBloodFeed } from './hooks/useBloodFeed';

export function BloodFeedScreen() {
  const { t } = useTranslation(['blood', 'shell']);
  const navigation = useNavigation();
  const cityName = useCurrentUser().cityDetails?.name ?? '';
  const feedQuery = useBloodFeed();

  return (
    <TabScreenLayout
      tone="danger"
      floatingAction={
        <FloatingActionButton
          icon={Plus}
          label={t('actions.create')}
          requiresNetwork
          onPress={() => navigation.navigate('BloodRequestForm')}
        />
      }
    >
      <PaginatedList
        query={feedQuery}
        header={
          <TabHeader
            title={t('shell:tabs.Blood')}
            eyebrow={t('feed.eyebrow', { city: isolateText(cityName) })}
            actions={
              <IconButton
                variant="header"
                icon={ClipboardList}
                label={t('history.title')}
                onPress={() => navigation.navigate('BloodRequestHistory')}
              />
            }
          >
            <DonorCard />
          </TabHeader>
        }
        subheader={<NotificationsDeniedBanner />}
        renderItem={renderFeedRow}
        skeleton={<RequestSkeleton />}
        emptyState={
          <EmptyState
            illustration={<HospitalIllustration />}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{
              label: t('feed.emptyAction'),
              onPress: () => navigation.navigate('AlertPreferences'),
            }}
          />
        }
      />
    </TabScreenLayout>
  );
}
