import { createSafeContext } from '@mantine/core';
import type {
  ManagedOrganisationResponse,
  UserResponse,
} from '../api/generated';

export interface Session {
  user: UserResponse;
  organisations: ManagedOrganisationResponse[];
}

export const [SessionContext, useSession] = createSafeContext<Session>(
  'useSession requires a route inside SessionLayout',
);
