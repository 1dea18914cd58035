import { z } from 'zod';

const claimsSchema = z.object({ eventId: z.guid(), nonce: z.string() });

/** Return the event of a check-in payload, or null for other text. Only the server verifies it. */
export function readPayloadEventId(payload: string): string | null {
  const [, encodedClaims = ''] = payload.split('.');
  try {
    const json = atob(encodedClaims.replace(/-/g, '+').replace(/_/g, '/'));
    return claimsSchema.parse(JSON.parse(json)).eventId;
  } catch {
    return null;
  }
}
