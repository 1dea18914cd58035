import { BlockedUsersScreen } from '../screens/moderation/BlockedUsersScreen';
import { ReportFormScreen } from '../screens/moderation/ReportFormScreen';
import { RootStack } from './RootStack';

export const moderationStack = (
  <RootStack.Group>
    <RootStack.Screen name="ReportForm" component={ReportFormScreen} />
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </RootStack.Group>
);
