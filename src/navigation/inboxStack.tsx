import { AlertPreferencesScreen } from '../screens/inbox/AlertPreferencesScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { Stack } from './Stack';

export const inboxStack = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="AlertPreferences" component={AlertPreferencesScreen} />
  </Stack.Group>
);
