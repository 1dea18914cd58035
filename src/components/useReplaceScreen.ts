import { StackActions } from '@react-navigation/native';
import type { RootRouteParams } from '../routes';
import { useScreenDispatch } from './useScreenDispatch';

/** Return a function that replaces the caller's screen, even while another one covers it. */
export function useReplaceScreen() {
  const dispatch = useScreenDispatch();

  return <Name extends keyof RootRouteParams>(
    name: Name,
    params: RootRouteParams[Name],
  ): void => dispatch(StackActions.replace(name, params));
}
