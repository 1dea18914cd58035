import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRouteParams } from '../routes';

/**
 * Each tab's stack is a group of this one navigator, so its screens cover the
 * tab bar, open from any tab, and go back to wherever the user came from.
 */
export const RootStack = createNativeStackNavigator<RootRouteParams>();
