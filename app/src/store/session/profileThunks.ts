import type { Profile, UpdateProfileRequest } from '@upwell/contract';
import { callApi } from '../callApi';
import { saveProfile } from '../persistence/storedSession';
import type { Result } from '../result';
import type { AppThunk } from '../types';
import { profileChanged, selectProfile } from './sessionSlice';
import { expireSession } from './sessionThunks';

function receiveProfile(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    // Browser tabs share one cookie, which another member's sign-in may have replaced.
    if (profile.id !== selectProfile(getState())?.id) return dispatch(expireSession());
    dispatch(profileChanged(profile));
    await saveProfile(storage, profile);
  };
}

export function loadProfile(): AppThunk<Promise<Result<Profile>>> {
  return async dispatch => {
    const result = await dispatch(callApi(api => api.getProfile()));
    if (result.ok) await dispatch(receiveProfile(result.data));
    return result;
  };
}

/** The change shows at once, and is undone if the request fails. */
export function updateProfile(request: UpdateProfileRequest): AppThunk<Promise<Result<Profile>>> {
  return async (dispatch, getState) => {
    const previousProfile = selectProfile(getState());
    dispatch(profileChanged(request));
    const result = await dispatch(callApi(api => api.updateProfile(request)));
    if (result.ok) await dispatch(receiveProfile(result.data));
    else if (previousProfile && result.failure.code !== 'unauthenticated')
      dispatch(profileChanged(previousProfile));
    return result;
  };
}
