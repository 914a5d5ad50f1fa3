import type * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/storage';

/** Resolves to `undefined` when the entry is missing, unreadable or does not match `schema`. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodMiniType<Value>,
): Promise<Value | undefined> {
  try {
    const json = await storage.getItem(key);
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Resolves to whether the write succeeded. */
export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<boolean> {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
