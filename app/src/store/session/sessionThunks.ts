import type { Profile } from '@upwell/contract';
import type { SignInGrant } from '../../services/api/api';
import { entitiesReceived } from '../cache/cacheSlice';
import { listRestored } from '../lists/listsSlice';
import { readCacheSnapshot } from '../persistence/cacheSnapshot';
import { readRecords, recordsLoaded } from '../persistence/records';
import { getCacheKey, getMemberPrefix, listKeys, SESSION_KEY } from '../persistence/storageKeys';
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

/** Adopts the stored sign-in: at start, and when another browser tab signs in or out. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    const profile = await readProfile(storage);
    const status = selectSessionStatus(getState());
    if (status !== 'starting' && profile?.id === selectProfile(getState())?.id) return;
    if (!profile || status === 'signedIn') dispatch(sessionEnded({ hasExpired: false }));
    if (status === 'signedIn') await api.clearTokens();
    if (profile) await dispatch(startSession(profile));
  };
}

export function signIn(grant: SignInGrant): AppThunk<Promise<Result<Profile>>> {
  return async (dispatch, _getState, { api, storage }) => {
    const result = await toResult(api.signIn(grant).then(() => api.getProfile()));
    if (result.ok) {
      await saveProfile(storage, result.data);
      await dispatch(startSession(result.data));
    }
    return result;
  };
}

/** Ends the sign-in and wipes the member's stored data. Offline, it does so on this device only. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, realtime, storage }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    // Otherwise the server's disconnect would be taken for an expired sign-in.
    realtime.disconnect();
    await toResult(api.signOut());
    dispatch(sessionEnded({ hasExpired: false }));
    await api.clearTokens();
    const keys = [SESSION_KEY, ...(await listKeys(storage, getMemberPrefix(profile.id)))];
    await Promise.allSettled(keys.map(key => storage.removeItem(key)));
  };
}

/** Returns to Sign-in. The member's drafts and queue stay stored for their next sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    dispatch(sessionEnded({ hasExpired: true }));
    await api.clearTokens();
    const isStoredSession = (await readProfile(storage))?.id === profile.id;
    const keys = [getCacheKey(profile.id), ...(isStoredSession ? [SESSION_KEY] : [])];
    await Promise.allSettled(keys.map(key => storage.removeItem(key)));
  };
}
