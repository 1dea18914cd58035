import { BlockedUsersScreen } from '../screens/moderation/BlockedUsersScreen';
import { ReportFormScreen } from '../screens/moderation/ReportFormScreen';
import { Stack } from './Stack';

export const moderationStack = (
  <Stack.Group>
    <Stack.Screen name="ReportForm" component={ReportFormScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </Stack.Group>
);
