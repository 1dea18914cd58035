import { expect } from '@playwright/test';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { updateMe, type UpdateMeData, type UserResponse } from '../generated';
import { type Client, createClient } from '../generated/client';
import { API_URL } from './environment';

// A reused connection can be reset when the server closes it as idle.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

/** A signed-in user. Pass `client` to a generated API function to call it as that user. */
export interface Account {
  email: string;
  sessionToken: string;
  client: Client;
}

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.org`;
}

/** Start a session for `email`, creating the user if needed. */
export async function createSession(email: string): Promise<Account> {
  const { data } = await axios.post<{ sessionToken: string }>(
    `${API_URL}/dev/sessions`,
    { email },
  );
  const client = createClient({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${data.sessionToken}` },
    throwOnError: true,
  });
  return { email, sessionToken: data.sessionToken, client };
}

/** Create a new user who has finished onboarding. */
export async function createVolunteer(
  profile: UpdateMeData['body'] = {},
): Promise<Account & { user: UserResponse }> {
  const account = await createSession(createEmailAddress());
  const { data: user } = await updateMe({
    client: account.client,
    body: { displayName: 'Ece Demir', city: 'istanbul-tr', ...profile },
  });
  return { ...account, user };
}

async function listMail(to: string): Promise<SentMail[]> {
  const { data } = await axios.get<{ items: SentMail[] }>(
    `${API_URL}/dev/mail`,
    { params: { to } },
  );
  return data.items;
}

/** Wait until `to` has received mail, and return the newest one. */
export async function waitForMail(to: string): Promise<SentMail> {
  await expect.poll(() => listMail(to)).not.toHaveLength(0);
  const [newestMail] = await listMail(to);
  return newestMail;
}
