import { StackActions } from '@react-navigation/native';
import { useScreenDispatch } from './useScreenDispatch';

/** Return a function that closes the caller's screen, even while another one covers it. */
export function useCloseScreen(): () => void {
  const dispatch = useScreenDispatch();

  return () => dispatch(StackActions.pop());
}
