import { invalidateTags } from '@damla/common/api/invalidation';
import { useLanguage } from '@damla/common/useLanguage';
import { getFirstWeekday, MONDAY } from '@damla/common/weekdays';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getImpactOverviewOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BadgeCelebration } from '../../components/badges/BadgeCelebration';
import { QueryContent } from '../../components/QueryContent';
import { Skeleton } from '../../components/Skeleton';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { cornerRadii } from '../../theme/cornerRadii';
import { BadgeRowSkeleton } from './badges/BadgeRowSkeleton';
import { FeaturedBadges } from './badges/FeaturedBadges';
import { ImpactLinks } from './components/ImpactLinks';
import { ProfileHeader } from './components/ProfileHeader';
import { StreakCard } from './components/StreakCard';
import { VolunteeringSection } from './components/VolunteeringSection';

const SCREEN_TAGS = ['me', 'impact', 'communities', 'donations'];

export function MeScreen() {
  const queryClient = useQueryClient();
  const firstWeekday = getFirstWeekday(useLanguage());
  // Omitting the default keeps the cache entry that other screens share.
  const overviewQuery = useQuery(
    getImpactOverviewOptions(
      firstWeekday === MONDAY ? undefined : { query: { firstWeekday } },
    ),
  );

  return (
    <TabScreenLayout
      isScrollable
      onRefresh={() => invalidateTags(queryClient, SCREEN_TAGS)}
    >
      <ProfileHeader />
      <BadgeCelebration />
      <QueryContent query={overviewQuery} skeleton={<OverviewSkeleton />}>
        {overview => (
          <>
            <StreakCard overview={overview} />
            <FeaturedBadges />
          </>
        )}
      </QueryContent>
      <ImpactLinks overview={overviewQuery.data} />
      <VolunteeringSection />
    </TabScreenLayout>
  );
}

function OverviewSkeleton() {
  return (
    <>
      <Skeleton height={104} radius={cornerRadii.lg} />
      <Skeleton width={96} height={26} />
      <BadgeRowSkeleton />
    </>
  );
}
