import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { listCommunitiesInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { PaginatedList } from '../../../components/PaginatedList';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SkeletonCoverCard } from '../../../components/SkeletonCoverCard';
import { MembersIllustration } from '../illustrations/MembersIllustration';
import { CommunityCard } from './CommunityCard';

export function CommunityListScreen() {
  const { t } = useTranslation('communities');
  const navigation = useNavigation();
  const communitiesQuery = usePaginatedQuery(listCommunitiesInfiniteOptions());
  const joinAction = {
    icon: Plus,
    label: t('join.title'),
    onPress: () => navigation.navigate('CommunityJoinForm'),
  };

  return (
    <ScreenLayout
      title={t('title')}
      footer={
        communitiesQuery.items.length > 0 && <ActionButton {...joinAction} />
      }
    >
      <PaginatedList
        query={communitiesQuery}
        renderItem={community => <CommunityCard community={community} />}
        skeleton={<SkeletonCoverCard />}
        emptyState={
          <EmptyState
            illustration={<MembersIllustration />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={joinAction}
          />
        }
      />
    </ScreenLayout>
  );
}
