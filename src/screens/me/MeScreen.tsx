import { useQuery } from '@tanstack/react-query';
import { getMeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { AccountSection } from './components/AccountSection';
import { ProfileHeader } from './components/ProfileHeader';
import { VolunteeringSection } from './components/VolunteeringSection';

export function MeScreen() {
  const profileQuery = useQuery(getMeOptions());

  return (
    <TabScreenLayout isScrollable onRefresh={profileQuery.refetch}>
      <ProfileHeader />
      <StaleDataBanner query={profileQuery} />
      <VolunteeringSection />
      <AccountSection />
    </TabScreenLayout>
  );
}
