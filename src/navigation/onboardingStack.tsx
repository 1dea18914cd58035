import { BloodTypeStepScreen } from '../screens/onboarding/BloodTypeStepScreen';
import { LocationStepScreen } from '../screens/onboarding/LocationStepScreen';
import { NotificationStepScreen } from '../screens/onboarding/NotificationStepScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { RootStack } from './RootStack';

export const onboardingStack = (
  <RootStack.Group>
    <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    <RootStack.Screen name="BloodTypeStep" component={BloodTypeStepScreen} />
    <RootStack.Screen name="LocationStep" component={LocationStepScreen} />
    <RootStack.Screen
      name="NotificationStep"
      component={NotificationStepScreen}
    />
  </RootStack.Group>
);
