import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@upwell/contract';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  profile: Profile | null;
  /** Whether the server, not the member, ended the last sign-in. */
  hasExpired: boolean;
  /** Rises at each sign-in and sign-out. A reply from an earlier generation is discarded. */
  generation: number;
}

const initialState: SessionState = {
  status: 'starting',
  profile: null,
  hasExpired: false,
  generation: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<Profile>): SessionState => ({
      status: 'signedIn',
      profile: payload,
      hasExpired: false,
      generation: state.generation + 1,
    }),
    sessionEnded: (state, { payload }: PayloadAction<{ hasExpired: boolean }>): SessionState => ({
      status: 'signedOut',
      profile: null,
      hasExpired: payload.hasExpired,
      generation: state.generation + 1,
    }),
    profileChanged(state, { payload }: PayloadAction<Partial<Profile>>) {
      if (state.profile) Object.assign(state.profile, payload);
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectProfile: state => state.profile,
    selectHasSessionExpired: state => state.hasExpired,
    selectSessionGeneration: state => state.generation,
  },
});

export const { sessionStarted, sessionEnded, profileChanged } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectProfile,
  selectHasSessionExpired,
  selectSessionGeneration,
} = sessionSlice.selectors;
