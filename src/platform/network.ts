import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../services';

export function createNetwork(): NetworkService {
  // NetInfo's default reachability probe polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
