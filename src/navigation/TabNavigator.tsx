import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { TabRouteParams } from '../routes';
import { BloodFeedScreen } from '../screens/blood/BloodFeedScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { GiveScreen } from '../screens/give/GiveScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { TabBar } from './TabBar';
import { useQueuedScanResults } from './useQueuedScanResults';

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useQueuedScanResults();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Blood" component={BloodFeedScreen} />
      <Tab.Screen name="Give" component={GiveScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
