import { CertificateDetailScreen } from '../screens/certificates/CertificateDetailScreen';
import { CertificateListScreen } from '../screens/certificates/CertificateListScreen';
import { BadgeDetailScreen } from '../screens/me/badges/BadgeDetailScreen';
import { BadgeListScreen } from '../screens/me/badges/BadgeListScreen';
import { CommunityDetailScreen } from '../screens/me/communities/CommunityDetailScreen';
import { CommunityInviteScreen } from '../screens/me/communities/CommunityInviteScreen';
import { CommunityJoinFormScreen } from '../screens/me/communities/CommunityJoinFormScreen';
import { CommunityListScreen } from '../screens/me/communities/CommunityListScreen';
import { LeaderboardScreen } from '../screens/me/leaderboard/LeaderboardScreen';
import { ImpactMapScreen } from '../screens/me/map/ImpactMapScreen';
import { PointsHistoryScreen } from '../screens/me/points/PointsHistoryScreen';
import { RecapScreen } from '../screens/me/recap/RecapScreen';
import { VolunteerCardScreen } from '../screens/me/volunteerCard/VolunteerCardScreen';
import { Stack } from './Stack';

export const meStack = (
  <Stack.Group>
    <Stack.Screen name="CertificateList" component={CertificateListScreen} />
    <Stack.Screen
      name="CertificateDetail"
      component={CertificateDetailScreen}
    />
    <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
    <Stack.Screen name="VolunteerCard" component={VolunteerCardScreen} />
    <Stack.Screen name="BadgeList" component={BadgeListScreen} />
    <Stack.Screen name="BadgeDetail" component={BadgeDetailScreen} />
    <Stack.Screen name="Recap" component={RecapScreen} />
    <Stack.Screen name="ImpactMap" component={ImpactMapScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <Stack.Screen name="CommunityList" component={CommunityListScreen} />
    <Stack.Screen
      name="CommunityJoinForm"
      component={CommunityJoinFormScreen}
    />
    <Stack.Screen name="CommunityInvite" component={CommunityInviteScreen} />
    <Stack.Screen name="CommunityDetail" component={CommunityDetailScreen} />
  </Stack.Group>
);
