// Hermes lacks these APIs, and the modules below use them.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import { use } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import {
  createNativeServices,
  readAppConfig,
  registerHeadlessTasks,
  registerWidgetTask,
} from './src/platform';
import { createAppRuntime } from './src/runtime';
import { runBackgroundSync } from './src/sync/backgroundSync';

/** The API of `npm run dev`, as the Android emulator or the iOS simulator addresses it. */
const LOCAL_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

const config = readAppConfig({
  defaultApiUrl: LOCAL_API_URL,
  requireHttps: !__DEV__,
});
const runtimePromise = createAppRuntime(createNativeServices(config));

/** Registration must be synchronous, so the first render suspends until the runtime exists. */
function AppRoot() {
  return <App runtime={use(runtimePromise)} />;
}

AppRegistry.registerComponent(appName, () => AppRoot);
registerHeadlessTasks(async () => runBackgroundSync(await runtimePromise));
registerWidgetTask(async () => (await runtimePromise).widgetSync.publish());
