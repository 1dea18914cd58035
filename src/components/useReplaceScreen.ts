import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { RootRouteParams } from '../routes';

/**
 * Return a function that replaces the caller's screen, and does nothing once
 * that is closed. `navigation.replace` replaces the top screen, which can be
 * another one by the time a request completes.
 */
export function useReplaceScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return <Name extends keyof RootRouteParams>(
    name: Name,
    params: RootRouteParams[Name],
  ): void => {
    const state = navigation.getState();
    if (state?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({
        ...StackActions.replace(name, params),
        target: state.key,
      });
    }
  };
}
