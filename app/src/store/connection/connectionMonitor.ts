import { getBackoffDelay } from '../../services/backoff';
import type { Services } from '../../services/services';
import { refreshList } from '../lists/listThunks';
import { handleServerEvent } from '../serverEvents';
import { loadProfile } from '../session/profileThunks';
import type { AppStore } from '../types';
import { watchState } from '../watchState';
import {
  resyncRequested,
  selectIsOffline,
  selectResyncCount,
  socketConnected,
  socketDisconnected,
} from './connectionSlice';

/** After a request goes unanswered, polls the server until it answers, then requests a resync. */
function startOfflineProbe(store: AppStore): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(failureCount: number) {
    const timer = setTimeout(async () => {
      const { ok } = await store.dispatch(loadProfile());
      if (timer !== probeTimer) return;
      if (ok) store.dispatch(resyncRequested());
      else scheduleProbe(failureCount + 1);
    }, getBackoffDelay(failureCount));
    probeTimer = timer;
  }

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeTimer = undefined;
  }

  function ensureProbe() {
    if (!probeTimer && selectIsOffline(store.getState())) scheduleProbe(0);
  }

  const cleanups = [
    watchState(store, selectIsOffline, ensureProbe),
    watchState(store, selectResyncCount, () => {
      cancelProbe();
      ensureProbe();
    }),
    cancelProbe,
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

/** Keeps the store in step with the server for one sign-in. Returns the stop function. */
export function startConnectionMonitor(store: AppStore, services: Services): () => void {
  const { dispatch } = store;
  const { realtime } = services;

  function loadMemberState() {
    void dispatch(loadProfile());
    void dispatch(refreshList({ kind: 'notifications' }));
  }

  const cleanups = [
    startOfflineProbe(store),
    watchState(store, selectResyncCount, () => {
      realtime.retryNow();
      loadMemberState();
    }),
    services.subscribeToResume(() => dispatch(resyncRequested())),
    realtime.subscribe({
      onEvent: event => dispatch(handleServerEvent(event)),
      onConnect: () => dispatch(socketConnected()),
      onDisconnect() {
        dispatch(socketDisconnected());
        // A request tells an unreachable server from an ended sign-in or a blocked WebSocket.
        if (!selectIsOffline(store.getState())) void dispatch(loadProfile());
      },
    }),
    () => realtime.disconnect(),
  ];
  loadMemberState();
  realtime.connect();
  return () => cleanups.forEach(cleanup => cleanup());
}
