import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import {
  getManagedCommunityOptions,
  getManagedCommunityTotalsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { ErrorState } from '../../components/ErrorState';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { StatisticsCard } from '../../components/StatisticsCard';
import { CommunityHeader } from './CommunityHeader';
import { CommunityMemberTable } from './CommunityMemberTable';
import { InviteCard } from './InviteCard';

export function CommunityPage() {
  const { t } = useTranslation('communities');
  const { communityId = '' } = useParams();
  const path = { community_id: communityId };
  const communityQuery = useQuery(getManagedCommunityOptions({ path }));
  const totalsQuery = useQuery(getManagedCommunityTotalsOptions({ path }));
  const totals = totalsQuery.data;

  return (
    <QueryContent query={communityQuery}>
      {community => (
        <>
          <CommunityHeader community={community} />
          {totalsQuery.isLoadingError ? (
            <ErrorState
              error={totalsQuery.error}
              onRetry={totalsQuery.refetch}
            />
          ) : (
            <StatisticsCard
              statistics={[
                { label: t('members.title'), value: community.memberCount },
                { label: t('totals.points'), value: totals?.points },
                { label: t('totals.monthPoints'), value: totals?.monthPoints },
                { label: t('totals.hours'), value: totals?.hours },
              ]}
            />
          )}
          <SplitLayout aside={<InviteCard community={community} />}>
            <CommunityMemberTable communityId={community.id} />
          </SplitLayout>
        </>
      )}
    </QueryContent>
  );
}
