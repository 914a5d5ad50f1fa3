import type { KeyValueStorage } from '../../services/storage/storage';

export const SESSION_KEY = 'upwell/session';

export const getMemberPrefix = (memberId: string) => `upwell/members/${memberId}/`;
export const getCacheKey = (memberId: string) => `${getMemberPrefix(memberId)}cache`;

/** Unreadable storage counts as empty, so that the app still starts. */
export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys().catch(() => []);
  return keys.filter(key => key.startsWith(prefix));
}
