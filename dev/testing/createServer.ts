import type {
  ConfigResponse,
  GetConfigData,
  GetHealthData,
  UserResponse,
} from '../../src/api/generated';
import { InMemoryServer } from './inMemoryServer';
import {
  addProfileRoutes,
  addSignInRoutes,
  createUser,
} from './routes/accounts';
import { addCityRoutes } from './routes/cities';
import { addAlertRoutes, addInboxRoutes } from './routes/notifications';

export const PUBLIC_URL = 'https://damla.example';

/** `user` is the profile that `/me` serves; changing its fields changes the next response. */
export type TestServer = InMemoryServer & { readonly user: UserResponse };

/** Create a server with the routes that every screen needs. A test adds its own area's. */
export function createServer(user = createUser()): TestServer {
  const server = new InMemoryServer();
  server.on<GetHealthData>('GET', '/health', () => ({ status: 'ok' }));
  server.on<GetConfigData, ConfigResponse>('GET', '/config', () => ({
    publicUrl: PUBLIC_URL,
    features: {
      appleSignIn: true,
      googleSignIn: true,
      appleWallet: true,
      googleWallet: true,
      weather: true,
    },
  }));
  addSignInRoutes(server);
  addProfileRoutes(server, user);
  addCityRoutes(server);
  addInboxRoutes(server);
  addAlertRoutes(server);
  return Object.assign(server, { user });
}
