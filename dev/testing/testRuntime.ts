import type { Language } from '@damla/common/languages';
import { saveSession } from '../../src/auth/storedSession';
import { type AppRuntime, createAppRuntime } from '../../src/runtime';
import { createFakeServices, type FakeServices } from '../fakes';
import { createServer, type TestServer } from './createServer';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { SESSION_TOKEN } from './routes/accounts';

export interface TestOptions {
  server?: TestServer;
  services?: FakeServices;
  /** Whether to store a session for `server.user` first. Defaults to true. */
  isSignedIn?: boolean;
  /** The device's language. */
  language?: Language;
}

export interface TestContext {
  pushGateway: FakePushGateway;
  runtime: AppRuntime;
  server: TestServer;
  services: FakeServices;
}

let activeRuntime: AppRuntime | null = null;

/** Create the real runtime on fake services and the in-memory server. It stops after the test. */
export async function startRuntime({
  server = createServer(),
  services = createFakeServices(),
  isSignedIn = true,
  language,
}: TestOptions = {}): Promise<TestContext> {
  await stopRuntime();
  if (language) {
    services.localization.store.setState({ deviceLanguages: [language] });
  }
  if (isSignedIn) {
    await saveSession(services.secureStorage, {
      sessionToken: SESSION_TOKEN,
      user: server.user,
    });
  }

  const pushGateway = createFakePushGateway();
  activeRuntime = await createAppRuntime(services, {
    httpAdapter: server.adapter,
    pushGateway,
  });
  return { pushGateway, runtime: activeRuntime, server, services };
}

/** Return the options of a cold start: the same server, and fresh fakes with a copy of the storage. */
export function getRestartOptions({ server, services }: TestContext) {
  const freshServices = createFakeServices();
  freshServices.keyValueStorage.store.setState(
    services.keyValueStorage.store.getState(),
  );
  freshServices.secureStorage.store.setState(
    services.secureStorage.store.getState(),
  );
  return {
    server,
    services: freshServices,
    isSignedIn: false,
  } satisfies TestOptions;
}

async function stopRuntime(): Promise<void> {
  if (!activeRuntime) {
    return;
  }
  const { auth, connectivity, incomingLinks, queryClient } = activeRuntime;
  activeRuntime = null;

  connectivity.stop();
  incomingLinks.stop();
  const { session } = auth.store.getState();
  if (session) {
    await auth.expireSession(session.sessionToken);
  }
  queryClient.clear();
}

afterEach(stopRuntime);
