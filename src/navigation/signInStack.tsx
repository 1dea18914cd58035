import { IntroScreen } from '../screens/onboarding/IntroScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { SignInCodeScreen } from '../screens/onboarding/SignInCodeScreen';
import { SignInLinkScreen } from '../screens/onboarding/SignInLinkScreen';
import { RootStack } from './RootStack';

export const signInStack = (
  <RootStack.Group>
    <RootStack.Screen name="Intro" component={IntroScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
    <RootStack.Screen name="SignInLink" component={SignInLinkScreen} />
  </RootStack.Group>
);
