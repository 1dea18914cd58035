import { invalidateTags } from '@damla/common/api/invalidation';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { getCommunityOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { PinnedBloodRequests } from '../../../components/blood/PinnedBloodRequests';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import type { ScreenProps } from '../../../routes';
import { CommunityLayout } from './CommunityLayout';
import { CommunityTotalsCard } from './CommunityTotalsCard';
import { InviteButton } from './InviteButton';
import { LeaveCommunityRow } from './LeaveCommunityRow';

const SCREEN_TAGS = ['communities', 'impact', 'blood'];

export function CommunityDetailScreen({
  route,
  navigation,
}: ScreenProps<'CommunityDetail'>) {
  const { communityId } = route.params;
  const { t } = useTranslation(['communities', 'me']);
  const queryClient = useQueryClient();
  const communityQuery = useQuery(
    getCommunityOptions({ path: { community_id: communityId } }),
  );

  return (
    <CommunityLayout
      query={communityQuery}
      onRefresh={() => invalidateTags(queryClient, SCREEN_TAGS)}
      renderFooter={community => <InviteButton community={community} />}
    >
      {community => (
        <>
          <CommunityTotalsCard communityId={communityId} />
          <PinnedBloodRequests communityId={communityId} />
          <GroupedCard>
            <ListRow
              icon={Trophy}
              tone="success"
              title={t('me:leaderboard.title')}
              subtitle={t('memberLeaderboard')}
              onPress={() =>
                navigation.navigate('Leaderboard', { scope: communityId })
              }
            />
            <ListRow
              icon={Medal}
              tone="warning"
              title={t('me:leaderboard.allCommunities')}
              subtitle={t('communityRanking')}
              onPress={() =>
                navigation.navigate('Leaderboard', { scope: 'communities' })
              }
            />
            <LeaveCommunityRow community={community} />
          </GroupedCard>
        </>
      )}
    </CommunityLayout>
  );
}
