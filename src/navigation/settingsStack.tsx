import { BloodTypeFormScreen } from '../screens/settings/BloodTypeFormScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import { ProfileFormScreen } from '../screens/settings/ProfileFormScreen';
import { RootStack } from './RootStack';

export const settingsStack = (
  <RootStack.Group>
    <RootStack.Screen name="Preferences" component={PreferencesScreen} />
    <RootStack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <RootStack.Screen name="BloodTypeForm" component={BloodTypeFormScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
