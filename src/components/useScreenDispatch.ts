import {
  type StackActionType,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Return a function that applies a stack action to the caller's screen, and
 * does nothing once that is closed. `navigation`'s own methods act on the top
 * screen, which can be another one by the time a request completes.
 */
export function useScreenDispatch(): (action: StackActionType) => void {
  const navigation = useNavigation();
  const route = useRoute();

  return action => {
    const state = navigation.getState();
    if (state?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...action, target: state.key });
    }
  };
}
