import { z } from 'zod';
import { ITEM_TYPES, type ItemType, SHORTCUT_NAMES } from '../itemRoutes';

// React Native's URL class cannot parse a custom scheme. The host is not
// checked, because the system delivers only the app's associated domains.
const LINK_ORIGIN = /^(?:damla:\/\/|https?:\/\/[^/]+)\/?/i;
const SIGN_IN_PATH = /^sign-in\/?(?:\?[^#]*)?#token=([\w-]+)/;
const ITEM_PATH = /^(share|open)\/([\w-]+)\/([\w-]+)\/?(?:[?#]|$)/;

/** The `id` of an invite is its join code, and that of a shortcut is its name. */
function isValidId(type: ItemType, id: string): boolean {
  if (type === 'shortcut') {
    return SHORTCUT_NAMES.includes(id);
  }
  return type === 'invite' || z.regexes.guid.test(id);
}

export const itemReferenceSchema = z
  .object({
    type: z.enum(ITEM_TYPES),
    id: z.string(),
  })
  .refine(({ type, id }) => isValidId(type, id));

export type ItemReference = z.infer<typeof itemReferenceSchema>;

type AppLink =
  | { kind: 'signIn'; token: string }
  | { kind: 'share' | 'open'; item: ItemReference };

/** Parse a `damla://` or public web link. Returns null for one that the app has no screen for. */
export function parseLink(url: string): AppLink | null {
  const path = url.replace(LINK_ORIGIN, '');

  const [, token] = SIGN_IN_PATH.exec(path) ?? [];
  if (token) {
    return { kind: 'signIn', token };
  }

  const [, prefix, type, id] = ITEM_PATH.exec(path) ?? [];
  const { data: item } = itemReferenceSchema.safeParse({ type, id });
  return item ? { kind: prefix === 'share' ? 'share' : 'open', item } : null;
}

/** Return a link that opens an item without adding it to Shared with You. */
export function buildItemLink(type: ItemType, id: string): string {
  return `damla://open/${type}/${id}`;
}
