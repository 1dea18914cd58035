import { Stack } from './Stack';

export const meStack = <Stack.Group></Stack.Group>;
