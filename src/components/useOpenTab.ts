import { useNavigation } from '@react-navigation/native';
import type { TabRouteParams } from '../routes';

/** Return a function that closes the screens above the tabs, and selects `tab`. */
export function useOpenTab(): (tab: keyof TabRouteParams) => void {
  const navigation = useNavigation();
  return tab => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
