import { BloodTypeStepScreen } from '../screens/onboarding/BloodTypeStepScreen';
import { LocationStepScreen } from '../screens/onboarding/LocationStepScreen';
import { NotificationStepScreen } from '../screens/onboarding/NotificationStepScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { Stack } from './Stack';

export const onboardingStack = (
  <Stack.Group>
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    <Stack.Screen name="BloodTypeStep" component={BloodTypeStepScreen} />
    <Stack.Screen name="LocationStep" component={LocationStepScreen} />
    <Stack.Screen name="NotificationStep" component={NotificationStepScreen} />
  </Stack.Group>
);
