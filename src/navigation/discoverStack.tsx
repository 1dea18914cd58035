import { Stack } from './Stack';

export const discoverStack = <Stack.Group></Stack.Group>;
