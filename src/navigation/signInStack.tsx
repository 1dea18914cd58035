import { IntroScreen } from '../screens/onboarding/IntroScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { SignInCodeScreen } from '../screens/onboarding/SignInCodeScreen';
import { SignInLinkScreen } from '../screens/onboarding/SignInLinkScreen';
import { Stack } from './Stack';

export const signInStack = (
  <Stack.Group>
    <Stack.Screen name="Intro" component={IntroScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
  </Stack.Group>
);
