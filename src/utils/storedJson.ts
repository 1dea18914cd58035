import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../services';

/** Return the JSON value at `key`, or null if it is absent, malformed or rejected by `schema`. */
export async function readStoredJson<Value>(
  storage: Pick<KeyValueStorage, 'getItem'>,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
