import type { Profile } from '@upwell/contract';
import type { SignInGrant } from '../../services/api/api';
import { entitiesReceived } from '../cache/cacheSlice';
import { listRestored } from '../lists/listsSlice';
import { readCacheSnapshot } from '../persistence/cacheSnapshot';
import { readRecords, recordsLoaded } from '../persistence/records';
import { getCacheKey, getMemberPrefix, listKeys } from '../persistence/storageKeys';
import { readProfile, saveProfile } from '../persistence/storedSession';
import { type Result, toResult } from '../result';
import type { AppThunk } from '../types';
import {
  selectProfile,
  selectSessionGeneration,
  selectSessionStatus,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';

/** Loads the member's stored data, then shows the signed-in app. Needs no connection. */
function startSession(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const generation = selectSessionGeneration(getState());
    const [records, snapshot] = await Promise.all([
      readRecords(storage, profile.id),
      readCacheSnapshot(storage, profile.id),
    ]);
    if (generation !== selectSessionGeneration(getState())) return;
    dispatch(recordsLoaded(records));
    for (const { entities, ...list } of snapshot) {
      dispatch(entitiesReceived(entities));
      dispatch(listRestored(list));
    }
    dispatch(sessionStarted(profile));
  };
}

/** Starts the session of the member whom the device's tokens belong to. */
function startSessionFromTokens(): AppThunk<Promise<Result<Profile>>> {
  return async (dispatch, _getState, { api, storage }) => {
    const result = await toResult(api.getProfile());
    if (result.ok) {
      await saveProfile(storage, result.data);
      await dispatch(startSession(result.data));
    }
    return result;
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    const isStarting = () => selectSessionStatus(getState()) === 'starting';
    const profile = await readProfile(storage);
    if (!isStarting()) return;
    if (profile) await dispatch(startSession(profile));
    if (profile === undefined) await dispatch(startSessionFromTokens());
    // After a sign-out without a connection, the browser still holds a valid cookie.
    if (profile === null) void toResult(api.signOut());
    if (isStarting()) dispatch(sessionEnded({ hasExpired: false }));
  };
}

/** Follows a sign-in or sign-out in another browser tab. */
export function adoptStoredSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    const storedProfile = await readProfile(storage);
    const currentProfile = selectProfile(getState());
    if (storedProfile === undefined || storedProfile?.id === currentProfile?.id) return;
    if (currentProfile) {
      dispatch(sessionEnded({ hasExpired: false }));
      await api.clearTokens();
    }
    if (storedProfile) await dispatch(startSession(storedProfile));
  };
}

export function signIn(grant: SignInGrant): AppThunk<Promise<Result<Profile>>> {
  return async (dispatch, _getState, { api }) => {
    const result = await toResult(api.signIn(grant));
    return result.ok ? dispatch(startSessionFromTokens()) : result;
  };
}

function endSession(
  memberId: string,
  { hasExpired }: { hasExpired: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, storage }) => {
    dispatch(sessionEnded({ hasExpired }));
    const removedPrefix = hasExpired ? getCacheKey(memberId) : getMemberPrefix(memberId);
    const keys = await listKeys(storage, removedPrefix);
    await Promise.allSettled([api.clearTokens(), ...keys.map(key => storage.removeItem(key))]);
    const storedProfile = await readProfile(storage);
    // Another tab may have stored another member's sign-in meanwhile.
    if (!storedProfile || storedProfile.id === memberId) await saveProfile(storage, null);
  };
}

/** Ends the sign-in and wipes the member's stored data. Offline, it does so on this device only. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, realtime }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    // Otherwise the server's disconnect would be taken for an expired sign-in.
    realtime.disconnect();
    await toResult(api.signOut());
    await dispatch(endSession(profile.id, { hasExpired: false }));
  };
}

/** Returns to Sign-in. The member's drafts and queue stay stored for their next sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile) await dispatch(endSession(profile.id, { hasExpired: true }));
  };
}
