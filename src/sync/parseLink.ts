import { z } from 'zod';
import { ITEM_TYPES } from '../itemRoutes';

// React Native's URL class cannot parse a custom scheme. The host is not
// checked, because the system delivers only the app's associated domains.
const LINK_ORIGIN = /^(?:damla:\/\/|https?:\/\/[^/]+)\/?/i;
const SIGN_IN_PATH = /^sign-in\/?(?:\?[^#]*)?#token=([\w-]+)/;
const SHARE_PATH = /^share\/([\w-]+)\/([\w-]+)\/?(?:[?#]|$)/;

/** The `id` of an invite is its join code. */
export const itemReferenceSchema = z
  .object({
    type: z.enum(ITEM_TYPES),
    id: z.string(),
  })
  .refine(({ type, id }) => type === 'invite' || z.regexes.guid.test(id));

export type ItemReference = z.infer<typeof itemReferenceSchema>;

type AppLink =
  { kind: 'signIn'; token: string } | { kind: 'share'; item: ItemReference };

/** Parse a `damla://` or public web link. Returns null for one that the app has no screen for. */
export function parseLink(url: string): AppLink | null {
  const path = url.replace(LINK_ORIGIN, '');

  const [, token] = SIGN_IN_PATH.exec(path) ?? [];
  if (token) {
    return { kind: 'signIn', token };
  }

  const [, type, id] = SHARE_PATH.exec(path) ?? [];
  const { data: item } = itemReferenceSchema.safeParse({ type, id });
  return item ? { kind: 'share', item } : null;
}
