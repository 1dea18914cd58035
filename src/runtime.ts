import { createI18n } from '@damla/common/translations';
import { noop, type QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';
import {
  type ConnectivityMonitor,
  startConnectivityMonitor,
} from './api/connectivity';
import { configureHttpClient } from './api/httpClient';
import { startCachePersistence } from './api/persistedCache';
import type { PushGateway } from './api/pushGateway';
import { createAppQueryClient } from './api/queryClient';
import { createWebSocketPushGateway } from './api/webSocketPushGateway';
import { type Auth, createAuth } from './auth/auth';
import type { SessionTask } from './auth/sessionTasks';
import { loadPreferences, type Preferences } from './preferences/preferences';
import type { Services } from './services';
import { scheduleBackgroundSync } from './sync/backgroundSync';
import { type CalendarSync, createCalendarSync } from './sync/calendarSync';
import {
  type AttendeeLists,
  createAttendeeLists,
} from './sync/checkin/attendeeLists';
import { createScanQueue, type ScanQueue } from './sync/checkin/scanQueue';
import {
  createTicketScans,
  type TicketScans,
} from './sync/checkin/ticketScans';
import { type IncomingLinks, startIncomingLinks } from './sync/incomingLinks';
import { startLiveUpdates } from './sync/liveUpdates';
import {
  type BackgroundConnection,
  createBackgroundConnection,
} from './sync/notifications/backgroundConnection';
import {
  createNotificationDelivery,
  type NotificationDelivery,
} from './sync/notifications/notificationDelivery';
import { startProfileLocaleSync } from './sync/profileLocale';
import { startPushTokenSync } from './sync/pushToken';
import { observeSavedItems } from './sync/savedItems';
import { createSharedItems, type SharedItems } from './sync/sharedItems';
import { type Countdowns, createCountdowns } from './sync/surfaces/countdowns';
import { startSearchIndexSync } from './sync/surfaces/searchIndex';
import { createWidgetSync, type WidgetSync } from './sync/surfaces/widgetSync';
import { startTicketSync } from './sync/tickets';

/** The app's state outside React, which screens and background tasks share. Create one per process. */
export interface AppRuntime {
  attendeeLists: AttendeeLists;
  auth: Auth;
  backgroundConnection: BackgroundConnection;
  calendarSync: CalendarSync;
  connectivity: ConnectivityMonitor;
  countdowns: Countdowns;
  i18n: I18n;
  incomingLinks: IncomingLinks;
  notificationDelivery: NotificationDelivery;
  preferences: Preferences;
  pushGateway: PushGateway;
  queryClient: QueryClient;
  scanQueue: ScanQueue;
  services: Services;
  sharedItems: SharedItems;
  ticketScans: TicketScans;
  widgetSync: WidgetSync;
}

/** How the runtime reaches the server. The defaults use the network. */
interface Transports {
  httpAdapter?: AxiosAdapter;
  pushGateway?: PushGateway;
}

function getSessionTasks(runtime: AppRuntime): SessionTask[] {
  return [
    ({ storage }) => startCachePersistence(runtime.queryClient, storage),
    ({ sessionToken }) => startLiveUpdates(runtime, sessionToken),
    ({ storage }) => runtime.notificationDelivery.start(runtime, storage),
    runtime.backgroundConnection.start,
    () => scheduleBackgroundSync(runtime),
    () => startProfileLocaleSync(runtime),
    ({ user }) => startPushTokenSync(runtime, user),
    () => startTicketSync(runtime),
    () => observeSavedItems(runtime.queryClient, noop),
    runtime.calendarSync.start,
    runtime.countdowns.start,
    runtime.widgetSync.start,
    () => startSearchIndexSync(runtime),
    runtime.sharedItems.startPersistence,
    () =>
      runtime.sharedItems.observeHighlights(runtime.services.messageHighlights),
    runtime.attendeeLists.start,
    runtime.scanQueue.start,
    runtime.ticketScans.start,
    () => runtime.services.files.eraseTemporaryFiles,
  ];
}

/** Restore the preferences, the session and its cached data. Awaits no network request. */
export async function createAppRuntime(
  services: Services,
  transports: Transports = {},
): Promise<AppRuntime> {
  const { apiUrl } = services.config;
  const i18n = await createI18n();
  const [preferences, incomingLinks] = await Promise.all([
    loadPreferences(services, i18n),
    startIncomingLinks(services),
  ]);
  const queryClient = createAppQueryClient();
  const connectivity = startConnectivityMonitor(services.network);
  const auth = createAuth(services, queryClient);
  const attendeeLists = createAttendeeLists(queryClient);

  configureHttpClient({
    apiUrl,
    adapter: transports.httpAdapter,
    connectivity,
    getLanguage: () => i18n.language,
    getSessionToken: () => auth.store.getState().session?.sessionToken,
    onSessionRejected: auth.expireSession,
  });
  i18n.on('languageChanged', () => queryClient.invalidateQueries());

  const runtime: AppRuntime = {
    attendeeLists,
    auth,
    backgroundConnection: createBackgroundConnection(services, i18n),
    calendarSync: createCalendarSync(services.calendar, queryClient),
    connectivity,
    countdowns: createCountdowns({
      i18n,
      incomingLinks,
      queryClient,
      services,
    }),
    i18n,
    incomingLinks,
    notificationDelivery: createNotificationDelivery(),
    preferences,
    pushGateway:
      transports.pushGateway ??
      createWebSocketPushGateway(apiUrl, {
        onConnectionLost: connectivity.checkServer,
        onSessionRejected: auth.expireSession,
      }),
    queryClient,
    scanQueue: createScanQueue(queryClient),
    services,
    sharedItems: createSharedItems(),
    ticketScans: createTicketScans(attendeeLists),
    widgetSync: createWidgetSync({ auth, i18n, queryClient, services }),
  };
  await auth.start(getSessionTasks(runtime));
  // Without a session no task runs, and the widgets need their signed-out state.
  runtime.widgetSync.publish();
  return runtime;
}
