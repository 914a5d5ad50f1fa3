import { type Profile, profileSchema } from '@upwell/contract';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/storage';
import { SESSION_KEY } from './storageKeys';
import { readJson, writeJson } from './storedJson';

/** The member who is signed in on this device: `null` after a sign-out, `undefined` if unknown. */
export function readProfile(storage: KeyValueStorage): Promise<Profile | null | undefined> {
  return readJson(storage, SESSION_KEY, z.nullable(profileSchema));
}

/** If the write fails, the next start needs a connection. */
export async function saveProfile(
  storage: KeyValueStorage,
  profile: Profile | null,
): Promise<void> {
  await writeJson(storage, SESSION_KEY, profile);
}
