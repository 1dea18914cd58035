import { AlertPreferencesScreen } from '../screens/inbox/AlertPreferencesScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { RootStack } from './RootStack';

export const inboxStack = (
  <RootStack.Group>
    <RootStack.Screen name="Inbox" component={InboxScreen} />
    <RootStack.Screen
      name="AlertPreferences"
      component={AlertPreferencesScreen}
    />
  </RootStack.Group>
);
