import { type Profile, profileSchema } from '@upwell/contract';
import type { KeyValueStorage } from '../../services/storage/storage';
import { SESSION_KEY } from './storageKeys';
import { readJson, writeJson } from './storedJson';

/** The member who is signed in on this device. */
export function readProfile(storage: KeyValueStorage): Promise<Profile | undefined> {
  return readJson(storage, SESSION_KEY, profileSchema);
}

/** If the storage is full, the sign-in lasts until the app restarts. */
export async function saveProfile(storage: KeyValueStorage, profile: Profile): Promise<void> {
  await writeJson(storage, SESSION_KEY, profile);
}
