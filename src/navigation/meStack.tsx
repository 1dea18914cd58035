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
import { RootStack } from './RootStack';

export const meStack = (
  <RootStack.Group>
    <RootStack.Screen
      name="CertificateList"
      component={CertificateListScreen}
    />
    <RootStack.Screen
      name="CertificateDetail"
      component={CertificateDetailScreen}
    />
    <RootStack.Screen name="PointsHistory" component={PointsHistoryScreen} />
    <RootStack.Screen name="VolunteerCard" component={VolunteerCardScreen} />
    <RootStack.Screen name="BadgeList" component={BadgeListScreen} />
    <RootStack.Screen name="BadgeDetail" component={BadgeDetailScreen} />
    <RootStack.Screen
      name="Recap"
      component={RecapScreen}
      // On iOS 26, a swipe to the previous page would otherwise close the screen.
      options={{ fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen name="ImpactMap" component={ImpactMapScreen} />
    <RootStack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <RootStack.Screen name="CommunityList" component={CommunityListScreen} />
    <RootStack.Screen
      name="CommunityJoinForm"
      component={CommunityJoinFormScreen}
    />
    <RootStack.Screen
      name="CommunityInvite"
      component={CommunityInviteScreen}
    />
    <RootStack.Screen
      name="CommunityDetail"
      component={CommunityDetailScreen}
    />
  </RootStack.Group>
);
