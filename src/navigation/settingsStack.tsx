import { BloodTypeFormScreen } from '../screens/settings/BloodTypeFormScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import { ProfileFormScreen } from '../screens/settings/ProfileFormScreen';
import { Stack } from './Stack';

export const settingsStack = (
  <Stack.Group>
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="BloodTypeForm" component={BloodTypeFormScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
