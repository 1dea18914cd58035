import { Stack } from './Stack';

export const signInStack = <Stack.Group></Stack.Group>;
