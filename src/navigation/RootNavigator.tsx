import { useAuth } from '../auth/useAuth';
import { useTheme } from '../theme/useTheme';
import { bloodStack } from './bloodStack';
import { checkinStack } from './checkinStack';
import { discoverStack } from './discoverStack';
import { eventsStack } from './eventsStack';
import { inboxStack } from './inboxStack';
import { giveStack } from './giveStack';
import { meStack } from './meStack';
import { moderationStack } from './moderationStack';
import { onboardingStack } from './onboardingStack';
import { settingsStack } from './settingsStack';
import { signInStack } from './signInStack';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import { useIncomingLinks } from './useIncomingLinks';

export function RootNavigator() {
  const { status } = useAuth();
  const { isReducedMotion } = useTheme();
  useIncomingLinks();

  return (
    <RootStack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isReducedMotion ? 'none' : 'default',
      }}
    >
      {status === 'signedOut' && signInStack}
      {status === 'onboarding' && onboardingStack}
      {status === 'signedIn' && (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {bloodStack}
          {checkinStack}
          {discoverStack}
          {eventsStack}
          {inboxStack}
          {giveStack}
          {meStack}
          {moderationStack}
          {settingsStack}
        </>
      )}
    </RootStack.Navigator>
  );
}
