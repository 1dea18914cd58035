import { Stack } from './Stack';

export const onboardingStack = <Stack.Group></Stack.Group>;
