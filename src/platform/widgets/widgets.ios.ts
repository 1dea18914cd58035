import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WidgetsService } from '../../services';
import { NativeSystemSurfaces } from '../specs/NativeSystemSurfaces';

export function createWidgets(): WidgetsService {
  let latestJson: string | undefined;

  function sendToWatch(): void {
    if (latestJson) {
      updateApplicationContext({ snapshot: latestJson });
    }
  }

  // WCSession drops a context until it is active and the watch app is installed.
  watchEvents.addListener('installed', sendToWatch);
  watchEvents.addListener('reachability', sendToWatch);

  return {
    async publishSnapshot(snapshot) {
      latestJson = JSON.stringify(snapshot);
      NativeSystemSurfaces.publishSnapshot(latestJson);
      sendToWatch();
    },
  };
}
