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

const BottomTabs = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useQueuedScanResults();

  return (
    <BottomTabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <BottomTabs.Screen name="Discover" component={DiscoverScreen} />
      <BottomTabs.Screen name="Events" component={EventsScreen} />
      <BottomTabs.Screen name="Blood" component={BloodFeedScreen} />
      <BottomTabs.Screen name="Give" component={GiveScreen} />
      <BottomTabs.Screen name="Me" component={MeScreen} />
    </BottomTabs.Navigator>
  );
}
