import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  /** The last request got no answer from the server. */
  isOffline: false,
  isSocketConnected: false,
  /** Rises whenever events may have been missed. Every mounted reader then refetches. */
  resyncCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
    socketConnected(state) {
      state.isOffline = false;
      state.isSocketConnected = true;
      state.resyncCount += 1;
    },
    socketDisconnected(state) {
      state.isSocketConnected = false;
    },
    resyncRequested(state) {
      state.resyncCount += 1;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectIsSocketConnected: state => state.isSocketConnected,
    selectResyncCount: state => state.resyncCount,
  },
});

export const { offlineChanged, socketConnected, socketDisconnected, resyncRequested } =
  connectionSlice.actions;
export const { selectIsOffline, selectIsSocketConnected, selectResyncCount } =
  connectionSlice.selectors;
